/** Where each kind of record is stored, and how its fields map to columns. */
import { searchTextOf } from "@awning/core/sync/history.js";

/** How a type travels in JSON: amounts as exact text, and times as epoch milliseconds. */
const TYPES = {
	numeric: { read: (column) => `${column}::text` },
	time: {
		wire: "bigint",
		read: (column) => `round(date_part('epoch', ${column}) * 1000)::bigint`,
		write: (value) => `to_timestamp(${value}::float8 / 1000)`,
	},
};

export const asTimestamp = TYPES.time.write;
export const asMilliseconds = TYPES.time.read;

/** `fieldsByType` lists field names under each SQL type. `derived` columns are only written. */
function table(name, fieldsByType, { derived = {}, ...options } = {}) {
	const lists = [["text", "id"], ...Object.entries(fieldsByType)];
	const typed = lists.flatMap(([type, keys]) => keys.split(" ").map((key) => [key, type]));
	const fields = [...typed, ...Object.keys(derived).map((key) => [key, "text"])].map(
		([key, type]) => {
			const column = `"${key.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`)}"`;
			const { wire = type, read = String, write = String } = TYPES[type] ?? {};
			return { key, column, wire, read: `${read(column)} AS "${key}"`, write: write(`"${key}"`) };
		},
	);
	return {
		name,
		fields,
		derived,
		columns: Object.fromEntries(fields.map(({ key, column }) => [key, column])),
		selectList: fields
			.filter(({ key }) => !derived[key])
			.map(({ read }) => read)
			.join(", "),
		businessColumn: "business_id",
		...options,
	};
}

const totals = (name) => table(name, { text: "locationId", date: "day", json: "figures" });

export const TABLES = {
	business: table(
		"businesses",
		{
			text: "name currency plan timeZone dayStart defaultTaxRateId receiptHeader taxNumber receiptFooter",
			json: "categories earlierDayRules payMethods taxRates",
			numeric: "dailyGoal cashRounding",
			boolean: "takesTips offersPayLater takesPreOrders asksEatIn",
			time: "createdAt",
		},
		{ businessColumn: "id" },
	),
	location: table("locations", {
		text: "name pageKey",
		boolean: "active readOnly skipsQueue showsPage",
		time: "createdAt",
	}),
	member: table("members", {
		text: "userId email name role status",
		json: "rights assignments",
		boolean: "readOnly",
		time: "inviteExpiresAt createdAt",
	}),
	item: table("items", {
		text: "name kind unit",
		json: "editedAt allergens packs",
		numeric: "unitCost lowStockLevel cupGrams",
		time: "costAt countedFrom",
		boolean: "archived perishable isFree costOnly",
	}),
	product: table("products", {
		text: "name category itemId taxRateId weightUnit defaultVariantId",
		numeric: "basePrice",
		json: "editedAt availableAt soldOutAt soldOutMarks locationPrices variants modifierGroups allergens contains",
		integer: "position",
		boolean: "archived asksPrice skipsQueue",
		date: "addedOn",
	}),
	productPhoto: table("product_photos", { text: "picture" }),
	recipe: table("recipes", { text: "targetType productId", numeric: "yield", json: "lines scale" }),
	level: table("stock_levels", { text: "itemId locationId", numeric: "qty", json: "lastCount" }),
	event: table("events", {
		text: "locationId name planBy",
		date: "startDate endDate",
		numeric: "dailyGoal fee commissionPercent hourlyPay hours",
		json: "editedAt shifts repeat",
	}),
	eventPlan: table("event_plans", {
		date: "startDate endDate",
		numeric: "bufferPercent",
		boolean: "matchWeekdays",
		json: "overrides products items",
		time: "savedAt",
	}),
	deal: table("deals", {
		text: "name",
		numeric: "price",
		json: "parts availableAt",
		boolean: "hasTile",
	}),
	savedDiscount: table("saved_discounts", {
		text: "name type",
		numeric: "value",
		json: "onAt",
		boolean: "asksId taxExempt staysOn",
	}),
	paymentQr: table("payment_qrs", { text: "picture" }),
	heldSale: table("held_sales", {
		text: "memberId reason",
		json: "reasonPhrase sale change commands",
		time: "at",
	}),
	restore: table("restores", { time: "noticedAt updatedAt", json: "memberIds cameBack lost" }),
	dayTotal: totals("day_totals"),
	tillTotal: totals("till_totals"),
	stockTotal: totals("stock_totals"),
	cashEntry: table("cash_entries", {
		text: "locationId kind note memberId",
		numeric: "amount salesAfter",
		boolean: "backdated",
		json: "log",
		time: "at",
		date: "day",
	}),
	preOrder: table("pre_orders", {
		text: "locationId memberId customer note currency status",
		json: "agreed deposits closed",
		numeric: "total",
		time: "at pickupAt arrangedAt",
		date: "day lastDay pickupDay",
	}),
	heldVerdict: table("held_verdicts", { json: "acceptedIds dismissedIds", date: "day" }),
	auditEntry: table(
		"audit_entries",
		{ text: "locationId memberId topic action orderId", json: "details", time: "at", date: "day" },
		{ appendOnly: true },
	),
	costChange: table("cost_changes", {
		text: "itemId",
		numeric: "previous unitCost",
		json: "bought",
		time: "at",
		date: "day",
	}),
	recipeChange: table("recipe_changes", {
		text: "kind targetId",
		json: "before",
		time: "at",
		date: "day",
	}),
	expense: table("expenses", {
		text: "locationId category note supplier receiptPhotoId memberId eventId",
		json: "editedAt",
		numeric: "amount",
		time: "at",
		date: "day",
	}),
	purchase: table("purchases", {
		text: "locationId supplier memberId replacedById",
		json: "lines",
		numeric: "total",
		boolean: "undone",
		time: "at",
		date: "day",
	}),
	production: table("productions", {
		text: "locationId itemId memberId replacedById",
		numeric: "batches qtyMade expectedQty cost waste",
		json: "materials",
		boolean: "deducted undone",
		time: "at",
		date: "day",
	}),
	sellOut: table("sell_outs", { text: "locationId productId", time: "at", date: "day" }),
	dayStep: table("day_steps", {
		text: "locationId memberId step",
		json: "lines",
		numeric: "fee",
		time: "at",
		date: "day",
	}),
	stockCount: table("stock_counts", {
		text: "locationId kind memberId",
		json: "lines",
		time: "at",
		date: "day",
	}),
	stockEntry: table(
		"stock_entries",
		{
			text: "locationId type reason note refId memberId",
			jsonb: "lines",
			numeric: "waste",
			time: "at",
			date: "day",
		},
		{ appendOnly: true },
	),
	order: table(
		"orders",
		{
			text: "locationId number staffId currency payMethod proofPhotoId customer note status preOrderId rungById timeZone",
			json: "lines log payments namedDiscount",
			numeric: "orderDiscount total estCost tendered change refunded balance writtenOff",
			time: "statusAt soldAt createdAt methodAt voidSeenAt",
			date: "day rungDay lastDay",
			smallint: "hour",
			boolean: "backdated voided eatIn",
		},
		{ derived: { searchText: searchTextOf }, bulky: "lines" },
	),

	// The server's own, which no phone keeps.
	importedDay: table("imported_days", { text: "locationId", date: "day", json: "lines" }),
	tombstone: table("tombstones", { text: "kind recordId locationId" }),
	waitingRepeat: table("waiting_repeats", { time: "answeredAt" }),
	commandResult: table(
		"command_results",
		{ text: "status receipt memberId", json: "error" },
		{ appendOnly: true },
	),
};

/** A field with no column would be dropped without a word, so it fails the write instead. */
export function requireColumns(kind, records) {
	if (!TABLES[kind]) throw new TypeError(`tables.js has no table for ${kind}`);
	const { columns } = TABLES[kind];
	for (const record of records) {
		const stray = Object.keys(record).find((key) => !columns[key]);
		if (stray) throw new TypeError(`tables.js has no column for ${kind}.${stray}`);
	}
}
