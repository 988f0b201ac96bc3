/** A business with one of everything at its first location, and a second location. */
import { businessDay } from "@awning/core/base/days.js";
import { openTeaStall, teaSale } from "./teaStall.js";
import { drawProof, uploadPhoto } from "./photos.js";

export const SMALL_PHOTO = await drawProof().resize(40).jpeg().toBuffer();

/** Its owner, with the ids and the `day` that a valid request would name. */
export async function openFullStall(server) {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	const { locationId } = owner;
	const day = businessDay(Date.now(), (await owner.records()).business);
	const named = (id, ...command) => ({ ...owner.command(...command), id });
	const modifierGroups = [
		{
			id: "extras",
			name: "Extras",
			min: 0,
			max: 1,
			options: [{ id: "jam", name: "Jam", price: 1, itemId: "cup", qty: 1 }],
		},
	];
	const partPaid = { customer: "Jo", payments: [{ kind: "cash", amount: 1 }], payLater: true };
	const booking = teaSale(owner, { ...partPaid, pickupAt: Date.now() }).payload;
	await owner.apply([
		named("a", "item.save", { id: "bun", name: "Bun", kind: "prepared", unit: "pc" }),
		named("b", "product.save", { id: "toast", name: "Toast", basePrice: 2, modifierGroups }),
		named("tile", "product.photo", { productId: "toast", picture: "/9j/AAAA" }),
		named("deal", "deal.save", {
			id: "toasts",
			name: "Toasts",
			price: 3,
			parts: [{ qty: 2, productIds: ["toast"] }],
		}),
		named("discount", "discount.save", { id: "friend", name: "Friend", type: "amount", value: 1 }),
		named("order", "order.sell", teaSale(owner, { proofPhotoId: "proof" }).payload),
		named("voided", "order.sell", teaSale(owner).payload),
		named("void", "order.void", { orderId: "voided", reason: "Left", made: false }),
		named("refunded", "order.sell", teaSale(owner).payload),
		named("refund", "order.refund", {
			orderId: "refunded",
			lines: [{ index: 0, qty: 1 }],
			method: "cash",
			reason: "Cold",
			made: false,
		}),
		named("unpaid", "order.sell", teaSale(owner, partPaid).payload),
		named("collection", "order.collect", { orderId: "unpaid", payments: partPaid.payments }),
		named("booked", "preOrder.take", booking),
		named("cancelled", "preOrder.take", booking),
		named("cancellation", "preOrder.cancel", { id: "cancelled" }),
		named("adjustment", "stock.adjust", {
			locationId,
			itemId: "cup",
			qtyDelta: -1,
			reason: "waste",
		}),
		named("purchase", "purchase.record", {
			locationId,
			lines: [{ itemId: "bun", qty: 1, total: 1 }],
		}),
		named("run", "production.record", { locationId, itemId: "bun", batches: 1, qtyMade: 1 }),
		named("count", "stock.count", {
			locationId,
			kind: "opening",
			lines: [{ itemId: "cup", counted: 5, at: Date.now() }],
		}),
		named("c", "expense.save", { id: "fee", locationId, amount: 5, category: "stallFee", day }),
		named("float", "cash.record", { locationId, day, kind: "float", amount: 50 }),
		named("d", "event.save", {
			id: "fair",
			name: "Fair",
			locationId,
			startDate: day,
			endDate: day,
			dailyGoal: 900,
		}),
	]);
	await owner.push([named("held", "order.sell", teaSale(owner, { tendered: 1 }).payload)]);
	await uploadPhoto(owner, { id: "proof", kind: "order", recordId: "order" }, SMALL_PHOTO);
	const { member } = await owner.http.post("/invites", { name: "Cy", rights: {}, assignments: [] });
	const otherLocationId = await owner.addLocation("Pier");
	const way = { fromLocationId: locationId, toLocationId: otherLocationId };
	await owner.apply([named("transfer", "stock.transfer", { itemId: "cup", qty: 1, ...way })]);
	return Object.assign(owner, {
		day,
		invitedId: member.id,
		otherLocationId,
		pageKey: await owner.showPage(locationId),
	});
}
