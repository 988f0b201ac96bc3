/** Every screen of the production app, drawn with a phone's own components. */
import { fireEvent, screen, within } from "@testing-library/react-native";
import { Path, Rect } from "react-native-svg";
import { switchPage } from "@awning/core/team/customerPage.js";
import routes from "../routes/index.js";
import { demoStall, emptyStall } from "./support/demoStall.js";
import {
	control,
	expectText,
	launchSignedIn,
	open,
	setWindow,
	step,
	tap,
} from "./support/phone.jsx";

const stall = demoStall();
const { ids } = stall;

const TABS = {
	Home: ["$9.00", "1 sale is waiting for you", "Lantern Fair"],
	Sell: ["Pork bao", "$4.50"],
	Queue: ["B1", "Noor"],
	Stock: ["Pork belly", "8,160 g"],
	More: ["Cash-up", "Settings"],
};

/** What each route `shows` when the owner, or the member named `as`, opens it with `params`. */
const ROUTES = {
	Sync: { shows: ["Nothing waiting", "Sat 9 Jan, 12:00"] },
	Lock: { shows: ["Selling stays open", "Choose a PIN and lock"] },
	Orders: { shows: ["B1 · Noor", "10 × Pork bao", "$45.00"] },
	Order: { params: { orderId: ids.order }, shows: ["Order B1", "2 × Pork bao", "$9.00"] },
	Owed: { shows: ["Nobody owes you anything"] },
	Debtor: { params: { debtorId: "main USD noor", customer: "Noor" }, shows: ["All settled"] },
	PreOrders: { shows: ["15:00 · Priya", "20 × Pork bao", "$90.00"] },
	PreOrder: { params: { preOrderId: ids.preOrder }, shows: ["Sat 30 Jan, 15:00", "Left to pay"] },
	CashUp: { shows: [/Expected cash/, "$9.00"] },
	AuditLog: { shows: ["No changes to show"] },
	OpenDay: { shows: ["What is your float?", "Next"] },
	CloseDay: { shows: ["What is left over?", "Steamed bun"] },
	Deals: { shows: ["Add a deal", "Saved discounts"] },
	Menu: { shows: ["Chicken rice bowl", "78.9% margin"] },
	Product: { params: { productId: "milk-tea" }, shows: ["Black tea", "83.6%"] },
	CopyRecipe: {
		params: { productId: "milk-tea" },
		shows: ["Variants with the same name are copied too."],
	},
	Recipe: { params: { targetType: "item", targetId: "bun" }, shows: ["Flour", "$3.18"] },
	Item: { params: { itemId: "pork" }, shows: ["8,160 g", "$89.76", "-700 g"] },
	Movements: { shows: ["+48 pc", "-140 g"] },
	StockCount: { shows: ["Expected 23,000 g"] },
	PastCounts: { shows: ["1 counted, 1 off", "-$0.28"] },
	PastCount: { params: { id: ids.count }, shows: ["Expected 300 pc", "Counted 298 pc"] },
	StockReports: { shows: ["1 item to buy or make"] },
	LowStock: { shows: ["Tapioca pearls", "Buy 1,100 g"] },
	StockValue: { shows: ["Pork belly", "$89.76"] },
	StockPeriod: { shows: ["Cup and lid", "298"] },
	Production: { shows: ["Steamed bun", "48 pc"] },
	ProductionRun: { params: { id: ids.run }, shows: ["2 pc short", "$3.18"] },
	Purchases: { shows: ["Harbour Wholesale", "$6.00"] },
	Purchase: { params: { id: ids.purchase }, shows: ["20 pc at $0.30 / pc"] },
	Expenses: { shows: ["Gas bottle", "$22.00"] },
	Events: { shows: ["Lantern Fair", "Sat 16 Jan – Sun 17 Jan"] },
	Event: { params: { eventId: "fair" }, shows: ["Pork bao", /^(Estimate|Expect) \d+/] },
	EventEditor: { params: { eventId: "fair" }, shows: ["16 Jan 2027", "1 shift"] },
	Market: { params: { eventId: "fair" }, shows: ["Sat 16 Jan – Sun 17 Jan", "Add a date"] },
	Shifts: { as: "Ben", shows: ["Lantern Fair", "Sat 16 Jan · Main stall"] },
	Insights: { shows: ["Estimated profit", "-$15.23"] },
	MenuScan: { shows: ["Take photo", "Add items manually"] },
	Import: { shows: ["Choose a file"] },
	Export: { shows: ["Stock movements", "Menu items"] },
	Staff: { shows: ["2 of 5 staff accounts", "Ben", "Mia"] },
	Member: { params: { memberId: "Ben" }, shows: ["Ben", "Backdate", "Assignment 1"] },
	HeldSales: { shows: ["C1 by Mia", "$13.50"] },
	Locations: { shows: ["2 of 3 locations", "Old Town"] },
	Location: { params: { locationId: "main" }, shows: ["Offered here: 8 of 8"] },
	LocationPrices: { shows: ["Limeade", "$3.00"], chip: "Old Town" },
	Payments: { shows: ["Always offered", "Tips"] },
	Tax: { shows: ["No tax is recorded"] },
	Receipts: { shows: [/VAT No\./, "Thank you!"] },
	CustomerPage: { shows: ["Show a page to customers", /^Anyone with the link sees/] },
	Printer: { shows: ["No printer yet"] },
	Plan: { shows: ["Your plan", "Move down to Free"] },
	Settings: { shows: ["Night Owl", "US dollar (USD)"] },
};

test("every route has a row in the table", () => {
	expect(Object.keys(ROUTES).sort()).toEqual(routes.map(({ name }) => name).sort());
});

test.each([
	["phone", 390, 844],
	["tablet", 1180, 820],
])("every tab on a %s", async (_device, width, height) => {
	setWindow(width, height);
	await launchSignedIn(stall);
	const names = screen.getAllByRole("tab").map(({ props }) => props.accessibilityLabel);
	expect(names).toEqual(Object.keys(TABS));
	for (const [name, shows] of Object.entries(TABS)) {
		await tap(name, "tab");
		expectText(...shows);
	}
});

test.each(Object.entries(ROUTES))("%s", async (name, { as = "owner", params, shows, chip }) => {
	await launchSignedIn(stall, { memberId: as });
	await open(name, params);
	expectText(...shows);
	if (chip) expect(screen.getByRole("radio", { name: chip })).toBeOnTheScreen();
});

test("a new stall on the free plan can open every list and blank form, and come back", async () => {
	await launchSignedIn(emptyStall());
	const lists = Object.keys(ROUTES).filter((name) => !ROUTES[name].params);
	for (const name of [...lists, "Product", "EventEditor", "Member"]) {
		await open(name);
		await tap("Back");
		expectText("Night Owl");
	}
});

test("a customer page has its code and poster, and each sale then has a code of its own", async () => {
	const withPage = demoStall();
	withPage.server.change((draft) => switchPage(draft, "main", { showsPage: true }, "key"));
	await launchSignedIn(withPage);
	await open("CustomerPage");
	expectText("https://awning.test/s/key");
	expectQrCode("QR code of the page's link");
	await tap(/^QR poster/);
	expectText("Share as PDF");
	await tap("Close");
	await tap("Back");

	await tap("Sell", "tab");
	await tap(/^Limeade, /);
	await tap("Exact cash");
	await tap("Enlarge the QR code for A1");
	expectText("Follow order A1");
	expectQrCode("Follow order A1");
});

function expectQrCode(name) {
	expect(within(control(name, "img")).UNSAFE_getByType(Path).props.d).toMatch(/^M[\d\s.LM]+$/);
}

/** Gives a chart its width, and returns the props of each `Shape` that it then draws. */
async function drawChart(name, Shape) {
	const chart = screen.getByRole("img", { name });
	const layout = { x: 0, y: 0, width: 340, height: 168 };
	await step(() => fireEvent(chart.children[0], "layout", { nativeEvent: { layout } }));
	return within(chart)
		.UNSAFE_getAllByType(Shape)
		.map(({ props }) => props);
}

test("an item's cost is drawn as a line", async () => {
	await launchSignedIn(stall);
	await open("Item", { itemId: "lime" });
	const lines = await drawChart(/^Cost over time/, Path);
	for (const { d } of lines) expect(d).toMatch(/^M[\d\s.,CLZ-]+$/);
});

test("Insights draws its chart, and each of its tabs", async () => {
	await launchSignedIn(stall);
	await open("Insights");
	const boxes = await drawChart(/Today: \$9\.00/, Rect);
	const bars = boxes.filter(({ opacity }) => opacity !== undefined);
	expect(bars.map(({ height }) => Math.sign(height))).toEqual([0, 0, 0, 0, 0, 0, 1]);

	const tabs = {
		Sales: "Pork bao",
		Profit: "Pork bao",
		Compare: "Old Town",
		Advice: /From your own figures/,
	};
	for (const [name, shown] of Object.entries(tabs)) {
		await step(() => fireEvent.press(screen.getAllByRole("tab", { name })[0]));
		expectText(shown);
	}
});
