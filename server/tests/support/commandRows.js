/** A row for every type of command: what it needs, and a payload that `openFullStall` accepts. */
import { teaSale } from "./teaStall.js";

const givenBack = { orderId: "order", reason: "Cold", made: true };
const payments = [{ kind: "cash", amount: 1 }];
const pickup = { customer: "Jo", pickupAt: Date.UTC(2030, 0) };
const move = { orderId: "order", status: "ready", seenAt: 0 };

/**
 * `anywhere` marks a change that belongs to no location, and `neverHeld` staff's work that moves
 * no money or stock, and so is refused when it isn't allowed. `from` is the cheapest plan that has it.
 * With `ownOnly`, staff may change only what they made by that command themselves.
 */
export function commandRows(stall) {
	const { locationId, otherLocationId, day } = stall;
	const row = (right, payload, rest) => ({ right, payload, from: "free", ...rest });
	const neverHeld = true;
	return {
		"order.sell": row("sales", teaSale(stall).payload),
		"order.status": row("sales", move, { neverHeld }),
		"order.method": row("sales", { orderId: "order", payMethod: "bank" }),
		"order.proof": row("sales", { orderId: "order", proofPhotoId: "other" }),
		"order.void": row("sales", givenBack),
		"order.refund": row("sales", { ...givenBack, method: "cash", lines: [{ index: 0, qty: 1 }] }),
		"order.undoVoid": row("sales", { orderId: "voided", voidIds: ["void"] }),
		"order.undoRefund": row("sales", { orderId: "refunded", refundId: "refund" }),
		"order.collect": row("sales", { orderId: "unpaid", payments }),
		"order.payBack": row("sales", { orderId: "unpaid", payments }),
		"order.undoPayment": row("sales", { orderId: "unpaid", paymentId: "collection:0" }),
		"order.writeOff": row("owner", { orderId: "unpaid" }),
		"order.undoWriteOff": row("owner", { orderId: "unpaid" }),
		"preOrder.take": row("sales", { ...teaSale(stall).payload, ...pickup, payments }),
		"preOrder.change": row("sales", { id: "booked", ...pickup }),
		"preOrder.deposit": row("sales", { id: "booked", payments }),
		"preOrder.undoDeposit": row("sales", { id: "booked", paymentId: "booked:0" }),
		"preOrder.start": row("sales", { id: "booked", payments }),
		"preOrder.cancel": row("sales", { id: "booked", payments }),
		"preOrder.reopen": row("sales", { id: "cancelled", cancelId: "cancellation" }),
		"order.cancelSeen": row("sales", { orderId: "voided", entryId: "void" }, { neverHeld }),
		"location.skipQueue": row("owner", { locationId, skipsQueue: true }),
		"queue.move": row("sales", { locationId, moves: [move] }, { neverHeld }),
		"product.soldOut": row("sales", { productId: "tea", locationId, soldOut: true }, { neverHeld }),
		"cash.record": row("sales", { locationId, day, kind: "paidOut", amount: 1 }),
		"cash.correct": row("sales", { id: "float", amount: 1 }, { ownOnly: "cash.record" }),
		"cash.delete": row("sales", { id: "float" }, { ownOnly: "cash.record" }),
		"day.open": row("owner", { locationId, day, float: 60, lines: [{ itemId: "bun", qty: 5 }] }),
		"day.close": row("owner", {
			locationId,
			day,
			lines: [{ itemId: "bun", qty: 2, fate: "waste" }],
			fee: 3,
			isFeeFromBox: true,
			counted: 50,
		}),

		"item.save": row(
			"inventory",
			{ id: "cup", name: "Mug", kind: "packaging", unit: "pc" },
			{ anywhere: true },
		),
		"item.cost": row("inventory", { itemId: "cup", unitCost: "2" }, { anywhere: true }),
		"item.archive": row(
			"inventory",
			{ itemId: "bun", archived: true },
			{ anywhere: true, neverHeld },
		),
		"item.perishable": row("owner", { itemId: "bun", perishable: true }),
		"stock.adjust": row("inventory", {
			locationId,
			itemId: "cup",
			qtyDelta: 1,
			reason: "received",
		}),
		"stock.undoAdjust": row("inventory", { id: "adjustment" }),
		"stock.transfer": row(
			"inventory",
			{ itemId: "cup", fromLocationId: locationId, toLocationId: otherLocationId, qty: 1 },
			{ from: "multiStall" },
		),
		"stock.undoTransfer": row("inventory", { id: "transfer" }, { from: "multiStall" }),
		"stock.count": row("inventory", {
			locationId,
			kind: "closing",
			lines: [{ itemId: "cup", counted: 1, at: Date.now() }],
		}),
		"stock.correctCount": row("inventory", { id: "count", itemId: "cup", counted: 6 }),
		"stock.removeCount": row("inventory", { id: "count" }),
		"stock.countKind": row("inventory", { id: "count", kind: "closing" }),
		"purchase.record": row(
			"inventory",
			{ locationId, lines: [{ itemId: "cup", qty: 1, total: 1 }] },
			{ from: "stallPro" },
		),
		"purchase.undo": row("inventory", { id: "purchase" }, { from: "stallPro" }),
		"production.record": row("inventory", { locationId, itemId: "bun", batches: 1, qtyMade: 1 }),
		"production.undo": row("inventory", { id: "run" }),

		"expense.save": row(
			"expenses",
			{ id: "gas", locationId, amount: 1, category: "other", day, supplier: "Gasco" },
			{ from: "stallPro" },
		),
		"expense.delete": row("expenses", { id: "fee" }),

		"product.cost": row("owner", { productId: "tea", unitCost: 1 }),
		"product.makeAhead": row("owner", {
			productId: "tea",
			batch: { yield: 2, lines: [{ itemId: "bun", qty: 1 }] },
		}),
		"recipe.copy": row("owner", {
			copies: [{ productId: "tea", recipe: { yield: 1, lines: [{ itemId: "bun", qty: 1 }] } }],
		}),
		"recipe.save": row("owner", {
			targetType: "item",
			targetId: "bun",
			yield: 2,
			lines: [{ itemId: "cup", qty: 1 }],
		}),
		"product.save": row("owner", { id: "tea", name: "Tea", basePrice: 4 }),
		"product.photo": row("owner", { productId: "tea", picture: "/9j/BBBB" }),
		"menu.arrangeProducts": row("owner", { productIds: ["toast", "tea"] }),
		"menu.arrangeCategories": row("owner", { names: [""] }),
		"menu.colourCategory": row("owner", { name: "", colour: "teal" }),
		"product.archive": row("owner", { productId: "tea", archived: true }),
		"product.duplicate": row("owner", { productId: "tea", name: "Iced tea" }),
		"product.copyGroup": row("owner", {
			productId: "toast",
			groupId: "extras",
			toProductIds: ["tea"],
		}),
		"product.renameCategory": row("owner", { from: "", to: "Drinks" }),
		"product.price": row(
			"owner",
			{ productId: "tea", locationId, price: 5 },
			{ from: "multiStall" },
		),
		"location.offer": row("owner", { locationId, productIds: ["tea"], offered: false }),
		"event.save": row("owner", {
			id: "fair",
			name: "Fête",
			locationId,
			startDate: day,
			endDate: day,
		}),
		"event.repeat": row("owner", { id: "fair", every: "week", until: day }),
		"event.planBy": row("owner", { id: "fair", planBy: "estimate" }),
		"market.save": row("owner", { eventId: "fair", fee: 50 }),
		"event.delete": row("owner", { id: "fair" }),
		"event.deletePlan": row("owner", { id: "fair" }),
		"event.savePlan": row(
			"owner",
			{
				id: "fair",
				bufferPercent: 0,
				overrides: [],
				products: [],
				items: [],
			},
			{ from: "foodOpsPro" },
		),
		"payMethod.save": row("owner", { id: "card", name: "Card", kind: "bank", qr: "/9j/AAAA" }),
		"payMethod.delete": row("owner", { id: "card" }),
		"deal.save": row("owner", {
			id: "pair",
			name: "Pair",
			price: 5,
			parts: [{ qty: 2, productIds: ["tea"] }],
		}),
		"deal.delete": row("owner", { id: "pair" }),
		"discount.save": row("owner", { id: "late", name: "Late", type: "percent", value: 50 }),
		"discount.delete": row("owner", { id: "late" }),
		"discount.leaveOn": row("sales", { id: null, locationId }, { neverHeld }),
		"taxRate.save": row("owner", { id: "vat", name: "VAT", percent: 20, included: true }),
		"taxRate.delete": row("owner", { id: "vat" }),
		"call.note": row("owner", { route: "POST /imports/:id", id: "items" }),
		"business.update": row("owner", {
			name: "Renamed",
			currency: "USD",
			timeZone: "UTC",
			dayStart: "04:00",
		}),
	};
}
