/** What the event screens say: a plan's prompts and shared list, and a location's bookings. */
import { Share } from "react-native";
import { addEvent, sellOn, TODAY } from "../../dev/harness/markets.js";
import { createStall, recipeOf } from "../../dev/harness/stall.js";
import { demoStall } from "./support/demoStall.js";
import { expectText, launchSignedIn, open, tap } from "./support/phone.jsx";

function teaStall() {
	const stall = createStall();
	stall.addItem("leaf", { stock: 1000 });
	stall.addItem("brew", { kind: "prepared" });
	stall.setRecipe("brew", { leaf: 5 }, 20);
	stall.addProduct("tea", 3, { recipe: recipeOf({ brew: 1 }) });
	addEvent(stall, "Fair");
	return stall;
}

async function openPlan(stall) {
	await launchSignedIn(stall);
	await open("Event", { eventId: "Fair" });
}

test("a plan with nothing to buy still shares what to sell and prepare", async () => {
	const share = jest.spyOn(Share, "share").mockResolvedValue({});
	const stall = teaStall();
	sellOn(stall, "2027-01-02", { qty: 15 });
	await openPlan(stall);
	await tap("Share list");
	expect(share.mock.lastCall[0].message).toBe(
		"Plan for Fair, Sat 16 Jan – Sun 17 Jan\n\nTo sell\n• tea: 30\n\nTo prepare\n• brew: 2 batches (40 pc)",
	);
});

test("a first day's three sales leave the prompt for quantities", async () => {
	const stall = teaStall();
	sellOn(stall, TODAY, { qty: 3 });
	await openPlan(stall);
	expectText("No sales to estimate from yet", "No sales to go by");
});

test("a plan says where a product sold out, and when it was saved for other dates", async () => {
	const stall = teaStall();
	sellOn(stall, "2027-01-02", { qty: 15 });
	const createdAt = Date.parse("2027-01-02T14:00:00Z");
	stall.send(
		"product.soldOut",
		{ productId: "tea", locationId: "main", soldOut: true },
		{ createdAt },
	);
	const products = [{ productId: "tea", qty: 30 }];
	stall.send("event.savePlan", {
		id: "Fair",
		bufferPercent: 0,
		overrides: [],
		products,
		items: [],
	});
	addEvent(stall, "Fair", ["2027-01-15", "2027-01-17"]);
	await openPlan(stall);
	expectText("This plan was saved for other dates", /^It sold out on Sat 2 Jan/);
	await tap("Work it out again");
	await tap("Save plan");
	expect(stall.get("eventPlan", "Fair")).toMatchObject({
		startDate: "2027-01-15",
		products: [{ productId: "tea", qty: "45" }],
	});
});

test("deactivating a location warns of its event and its staff", async () => {
	await launchSignedIn(demoStall());
	await open("Location", { locationId: "main" });
	await tap("Deactivate");
	expectText(/Lantern Fair on Sat 16 Jan\.\s+These staff work there: Ben/);
});
