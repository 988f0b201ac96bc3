/** Selling in the production app: to the queue, through stacked sheets, and with the server down. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { Keyboard, Modal } from "react-native";
import photos from "../../services/device/photos.js";
import { demoStall } from "./support/demoStall.js";
import { network, requestsTo } from "./support/network.js";
import {
	control,
	expectText,
	launchSignedIn,
	restart,
	setWindow,
	step,
	tap,
	type,
} from "./support/phone.jsx";

const ordersNumbered = (stall, number) =>
	stall
		.records()
		.all("order")
		.filter((order) => order.number === number);

test("a sale goes from its tile to the server, and through the queue", async () => {
	const stall = demoStall();
	await launchSignedIn(stall);
	await tap("Sell", "tab");
	await tap(/^Limeade, /);
	await tap(/^Limeade, /);
	await tap("Exact cash");
	expect(ordersNumbered(stall, "A1")).toMatchObject([{ total: "6", status: "queued" }]);
	expect(stall.stock("lime")).toBe("96");

	await tap("Queue", "tab");
	for (const stage of ["Queued", "Preparing", "Ready"])
		await tap(new RegExp(`^Order A1, ${stage}`));
	expect(ordersNumbered(stall, "A1")).toMatchObject([{ status: "claimed" }]);
});

/** Holds up the next sale's write. Returns a function that ends it, with an error if given one. */
function holdNextSale() {
	const write = AsyncStorage.setItem.getMockImplementation();
	let end;
	const held = new Promise((resolve, reject) => {
		end = (error) => (error ? reject(error) : resolve());
	});
	AsyncStorage.setItem.mockImplementation(async (key, value) => {
		if (key.includes("/outbox/")) {
			AsyncStorage.setItem.mockImplementation(write);
			await held;
		}
		return write(key, value);
	});
	return (error) => step(() => end(error));
}

async function ringUpLimeade() {
	const stall = demoStall();
	await launchSignedIn(stall);
	await tap("Sell", "tab");
	await tap(/^Limeade, /);
	return stall;
}

const shownSale = () => screen.queryByRole("status", { name: /^Order A1/ });

test("the figures in view follow every tap and every sale", async () => {
	const expectShown = (element, ...texts) => {
		for (const text of texts) expect(within(element).getByText(text)).toBeOnTheScreen();
	};
	await ringUpLimeade();
	network.isDown = true;
	expectShown(control(/^Cart: /), "$3.00", "Limeade");
	await tap("Exact cash");
	expectShown(shownSale(), "A1", "Paid $3.00 · Cash", "$0.00");
	expectText("1 pending");

	await tap(/^Tofu bao, /);
	await tap(/^Tofu bao, /);
	expectShown(control(/^Tofu bao, /), "2");
	expectShown(control(/^Cart: /), "$8.00", "2 × Tofu bao");
	await tap("Checkout");
	await type("Cash received", "10");
	await tap("Record payment");
	expectShown(control(/^Order A2/, "status"), "A2", "Paid $8.00 · Cash", "$2.00");
	expectText("2 pending");

	await tap(/^Limeade, /);
	expectText("A2 change", "$2.00");
});

test("a sale is confirmed only once it is stored, and a slow save makes way for the next", async () => {
	const stall = await ringUpLimeade();
	const endWrite = holdNextSale();
	const exactCash = control("Exact cash");
	await act(async () => {
		fireEvent.press(exactCash);
		fireEvent.press(exactCash);
	});
	expectText("Saving the sale…");
	expect([shownSale(), screen.queryByRole("button", { name: "Exact cash" })]).toEqual([null, null]);

	await tap(/^Limeade, /);
	await tap(/^Limeade, /);
	await endWrite();
	expect(control(/^Cart: 2 items/)).toBeOnTheScreen();
	expect(ordersNumbered(stall, "A1")).toMatchObject([{ total: "3" }]);
	expect(ordersNumbered(stall, "A2")).toEqual([]);
});

test("a slow save that fails leaves the checkout as it was", async () => {
	const stall = await ringUpLimeade();
	const endWrite = holdNextSale();
	await tap("Checkout");
	await type("Cash received", "10");
	await tap("Record payment");
	expect(screen.getByHintText("This is under way.")).toHaveAccessibleName("Record payment");
	expect(control("Record payment")).toBeDisabled();
	// The client makes room and writes once more.
	AsyncStorage.setItem.mockRejectedValueOnce(new Error("No room"));
	await endWrite(new Error("No room"));
	expectText(/storage is full.*still in the cart/);
	await tap("Record payment");
	expect(shownSale()).toBeOnTheScreen();
	expect(ordersNumbered(stall, "A1")).toMatchObject([{ total: "3", change: "7" }]);
});

test("a tablet's next cart starts without the last one's name, and the keyboard goes", async () => {
	setWindow(1024, 768);
	const stall = await ringUpLimeade();
	await type("Customer name", "Mei");
	const dismiss = jest.spyOn(Keyboard, "dismiss").mockClear();
	await tap("Exact cash");
	expect(dismiss).toHaveBeenCalledTimes(1);
	expect(screen.queryByLabelText("Customer name")).toBeNull();
	await tap(/^Limeade, /);
	expect(screen.getByLabelText("Customer name")).toHaveDisplayValue("");
	expect(ordersNumbered(stall, "A1")).toMatchObject([{ customer: "Mei" }]);
});

test("a discount's sheet opens over the checkout, which keeps what was typed", async () => {
	const stall = demoStall();
	await launchSignedIn(stall);
	await tap("Sell", "tab");
	await tap(/^Milk tea, /);
	await tap(/^Large/, "radio");
	await tap(/^Pearls/, "checkbox");
	await tap(/^Add /);
	await tap(/^Cart: 1 item, \$5\.00/);
	await tap("Checkout");
	await type("Cash received", "10");
	expect(screen.getByDisplayValue("10").props).toMatchObject({
		inputMode: "decimal",
		enterKeyHint: "done",
	});

	const dismiss = jest.spyOn(Keyboard, "dismiss");
	await tap(/^Order discount: /);
	expect(dismiss).toHaveBeenCalled();
	expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
	// A screen reader finds neither the covered sheet nor the screen.
	expect(screen.queryByRole("button", { name: "Record payment" })).toBeNull();
	expect(screen.queryByRole("tab", { name: "Sell" })).toBeNull();
	await tap("Percent", "tab");
	await type("Percent off", "10");
	await tap("Apply");
	expectText("$4.50", "$5.50");
	await tap("Record payment");

	expect(control("Sell", "tab")).toBeOnTheScreen();
	expect(control("Order A1. Paid $4.50 · Cash. Change $5.50", "status")).toBeOnTheScreen();
	expect(ordersNumbered(stall, "A1")).toMatchObject([{ total: "4.5", change: "5.5" }]);
});

test("a proof photo follows its sale to the server", async () => {
	const stall = demoStall();
	const taken = new File(Paths.cache, "proof.jpg");
	taken.create();
	jest.spyOn(photos, "pick").mockResolvedValue({ uri: taken.uri });
	await launchSignedIn(stall);
	network.answers["POST /media"] = { path: "/media/proof" };
	await tap("Sell", "tab");
	await tap(/^Limeade, /);
	await tap("Checkout");
	await tap("Wallet", "radio");
	await tap("Take photo");
	await tap("Record payment");

	const [order] = ordersNumbered(stall, "A1");
	const [{ body }] = requestsTo("POST /media");
	expect([body.get("id"), body.get("recordId")]).toEqual([order.proofPhotoId, order.id]);
	expectText("Synced");
});

test("a sale outlasts a restart with the server down, and arrives once when it is back", async () => {
	const stall = demoStall();
	await launchSignedIn(stall);
	network.isDown = true;
	await tap("Sell", "tab");
	await tap(/^Tofu bao, /);
	await tap("Exact cash");

	await restart();
	expectText("1 pending", "$13.00");
	await tap("Queue", "tab");
	expect(control(/^Order A1, Queued.*1 Tofu bao/)).toBeOnTheScreen();
	expect(ordersNumbered(stall, "A1")).toEqual([]);

	network.isDown = false;
	await step(() => jest.advanceTimersByTime(30_000));
	expectText("Synced");
	expect(ordersNumbered(stall, "A1")).toMatchObject([{ total: "4" }]);
});
