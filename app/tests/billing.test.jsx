/** Buying a plan through the production billing, over a stand-in for the app store alone. */
import { screen } from "@testing-library/react-native";
import { createBilling } from "../../services/billing.js";
import { syncNow } from "../../src/stores/useSyncStore.js";
import { emptyStall } from "./support/demoStall.js";
import { network, requestsTo } from "./support/network.js";
import {
	expectText,
	launchSignedIn,
	open,
	restart,
	services,
	step,
	tap,
} from "./support/phone.jsx";

const REDEEM = "POST /plan/receipt";
const store = { buy: jest.fn(), latestReceipt: jest.fn() };
services.billing = createBilling(store);

const receiptsSent = () => requestsTo(REDEEM).map(({ body }) => body.receipt);
const cutTheCall = () => null;
const GRANTED = { plan: "stallPro" };

beforeEach(async () => {
	store.buy.mockResolvedValue("paid");
	await launchSignedIn(emptyStall());
	await open("Plan");
});

test.each([
	["the next sync", () => step(syncNow)],
	["a restart", () => restart()],
])("a receipt whose call is cut is sent again after %s, and then no more", async (_, goOn) => {
	network.answers[REDEEM] = cutTheCall;
	await tap("Get Stall Pro");
	expectText(/Your purchase is safe/);

	network.answers[REDEEM] = GRANTED;
	await goOn();
	expectText("You're on Stall Pro.");
	await restart();
	expect(receiptsSent()).toEqual(["paid", "paid"]);
});

test("a receipt that the server turns down is reported, and not sent again", async () => {
	network.refusal = { status: 400, error: { code: "invalid", message: "That is no receipt." } };
	await tap("Get Stall Pro");
	expectText("That is no receipt.");
	network.refusal = null;
	await step(syncNow);
	expect(receiptsSent()).toEqual(["paid"]);
});

test("a purchase that is cancelled or fails sends nothing", async () => {
	store.buy.mockResolvedValueOnce(null).mockRejectedValueOnce(new Error("Card declined."));
	await tap("Get Stall Pro");
	expectText("Purchase cancelled. Your plan is unchanged.");
	await tap("Get Stall Pro");
	expectText("Card declined. Your plan is unchanged.");
	await step(syncNow);
	expect(receiptsSent()).toEqual([]);
	expect(screen.queryByText("You're on Stall Pro.")).toBeNull();
});
