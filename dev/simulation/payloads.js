/** A random payload for every type of command, from what one phone can see. */
import { addDays, businessDay, HOUR } from "@awning/core/base/days.js";
import { ORDER_STATUSES, entriesInForce, undoOf } from "@awning/core/sales/orders.js";
import { saleOfCart, withDeals } from "@awning/core/sales/cart.js";
import { asGiven } from "@awning/core/sales/savedDiscounts.js";
import { isAtSale, paymentsOf, sumOf } from "@awning/core/sales/payments.js";
import { PAY_METHODS } from "@awning/core/sales/pricing.js";
import { OFF_MENU, optionsOf, saleLine } from "@awning/core/catalogue/products.js";
import { dealMakers } from "./dealPayloads.js";
import { checkoutSettingMakers, randomlyPaid, TAX_RATE_IDS } from "./checkoutPayloads.js";
import { laterMakers } from "./laterPayloads.js";

/** Returns a function for each type. With nothing to pick from, a payload names what isn't there. */
export function payloadMakers(records, { random, now, newId }) {
	const { between, chance } = random;
	const pick = (list) => list[between(0, list.length - 1)];
	const any = (kind) => pick(records.all(kind)) ?? { id: "unknown" };
	const some = (make, most = 3) => Array.from({ length: between(1, most) }, make);
	const newOrOld = (kind) => (chance(0.5) ? newId() : any(kind).id);
	const amount = () => (between(1, 2000) / 100).toFixed(2);
	const saved = records.all("savedDiscount").map((one) => asGiven(one, one.asksId && "ID-1"));
	const discount = () =>
		chance(0.2) ? pick([{ type: pick(["percent", "amount"]), value: amount() }, ...saved]) : null;
	const locations = [...records.all("location")].sort((a, b) => a.name.localeCompare(b.name));
	const somewhere = () => pick(locations)?.id;
	const locationId = somewhere();
	const day = businessDay(now, records.business);
	const order = any("order");
	const itemId = any("item").id;
	const productId = any("product").id;
	const payMethod = pick(Object.keys(PAY_METHODS));
	const recipe = () => ({
		yield: between(1, 7),
		lines: some(() => ({ itemId: any("item").id, qty: amount() })),
	});
	const givenBack = () => ({ orderId: order.id, reason: "Wrong order", made: chance(0.5) });

	const sometimes = (value) => (chance(0.4) ? value : null);
	const anyMovement = (type) =>
		pick(records.all("stockEntry").filter((entry) => entry.type === type))?.id.split(":")[0];
	const undoOfAny = (type) =>
		pick(
			records
				.all("order")
				.flatMap((sold) => entriesInForce(sold, type).map((entry) => undoOf(sold, entry)[1])),
		) ?? {};

	const dayStep = () => ({
		locationId,
		day,
		seen: records.all("dayStep").map(({ id }) => id),
		lines: [{ itemId, qty: between(1, 30), fate: pick(["waste", "keep", "giveaway"]) }],
	});

	function countedLine() {
		const { id, lines = [] } = any("stockCount");
		return { id, itemId: pick(lines)?.itemId };
	}

	function line() {
		const product = chance(0.05) ? OFF_MENU : pick(records.all("product"));
		if (!product) return null;
		const choice = {
			variantId: pick(product.variants)?.id,
			optionIds: [pick(optionsOf(product))?.id],
			qty: between(1, 3),
			price: amount(),
			weight: amount(),
		};
		return { ...saleLine(product, choice, locationId, records.business), discount: discount() };
	}

	/** Most carry their totals, as a cart's do. The rest are as an older phone sends them. */
	function sale() {
		const details = {
			locationId,
			currency: records.business.currency,
			lines: some(line).filter(Boolean),
			discount: discount(),
			payMethod,
			backdatedTo: chance(0.1) ? now - between(1, 100) * HOUR : null,
		};
		if (chance(0.2)) return details;
		const cart = withDeals({ ...details, eatIn: chance(0.3) }, records, locationId);
		const sold = saleOfCart(cart, { currency: details.currency });
		return {
			...sold,
			...randomlyPaid(sold.charged.total, records.business, { pick, chance }),
			...(chance(0.1) && { payLater: true, payments: [], customer: pick(["Jo", "Sam"]) }),
		};
	}

	function paymentCorrection() {
		if (!order.lines) return { orderId: order.id, payMethod };
		const paid = sumOf(paymentsOf(order).filter(isAtSale), "amount");
		const terms = { ...records.business, currency: order.currency };
		const refundIds = chance(0.5) ? entriesInForce(order, "refund").map(({ id }) => id) : [];
		return { orderId: order.id, refundIds, ...randomlyPaid(paid, terms, { pick, chance }) };
	}

	return {
		"order.sell": sale,
		"order.status": () => ({
			orderId: order.id,
			status: pick(Object.keys(ORDER_STATUSES)),
			seenAt: order.statusAt,
		}),
		"order.cancelSeen": () => ({ orderId: order.id, entryId: order.log?.at(-1)?.id ?? "none" }),
		"location.skipQueue": () => ({ locationId, skipsQueue: chance(0.5) }),
		"queue.move": () => ({
			locationId,
			moves: some(() => ({ orderId: any("order").id, status: "claimed", seenAt: now })),
		}),
		"order.method": paymentCorrection,
		...dealMakers(records, locationId, { pick, chance, between }),
		...checkoutSettingMakers({ pick, chance }),
		...laterMakers(records, { pick, chance, between, now, sale }),
		"order.proof": () => ({ orderId: order.id, proofPhotoId: newId() }),
		"order.void": givenBack,
		"order.refund": () => ({ ...givenBack(), method: payMethod, lines: [{ index: 0, qty: 1 }] }),
		"order.undoVoid": () => undoOfAny("void"),
		"order.undoRefund": () => undoOfAny("refund"),
		"item.save": () => ({
			// Few enough names that two offline phones sometimes choose the same one.
			name: `Item ${between(1, 5)}`,
			kind: "prepared",
			unit: "g",
			id: newId(),
			...(chance(0.5) && any("item")),
			unitCost: amount(),
			allergens: sometimes([pick(["milk", "soy"])]),
			opening: { locationId, qty: amount() },
		}),
		"item.cost": () => ({ itemId, unitCost: sometimes(amount()) }),
		"item.archive": () => ({ itemId, archived: chance(0.5) }),
		"item.perishable": () => ({ itemId, perishable: chance(0.5) }),
		"product.cost": () => ({ productId, unitCost: pick(["0.4", "1.25", null]) }),
		"product.makeAhead": () => ({ productId, batch: recipe() }),
		"recipe.copy": () => ({ copies: [{ productId, recipe: recipe() }] }),
		"recipe.save": () => ({
			...recipe(),
			...pick([
				{ targetType: "product", targetId: productId },
				{ targetType: "item", targetId: itemId },
			]),
		}),
		"product.save": () => ({
			id: newOrOld("product"),
			name: `Dish ${newId()}`,
			basePrice: amount(),
			asksPrice: chance(0.2),
			weightUnit: sometimes(pick(["kg", "lb"])),
			allergens: sometimes(["sesame"]),
			taxRateId: sometimes(pick(TAX_RATE_IDS)),
			recipe: recipe(),
		}),
		"product.archive": () => ({ productId, archived: chance(0.5) }),
		"product.duplicate": () => ({ productId, name: `Copy ${newId()}` }),
		"product.copyGroup": () => ({
			productId: "milk-tea",
			groupId: "toppings",
			toProductIds: [productId],
		}),
		"product.renameCategory": () => ({
			from: any("product").category,
			to: pick(["Bao", "Specials"]),
		}),
		"location.offer": () => ({ locationId, productIds: [productId], offered: chance(0.5) }),
		"product.price": () => ({ productId, locationId, price: amount() }),
		"product.soldOut": () => ({
			...pick([{ productId }, { productId: "milk-tea", partId: "with-pearls" }]),
			locationId,
			soldOut: chance(0.5),
			todayOnly: chance(0.5),
		}),
		"product.photo": () => ({ productId, picture: sometimes("/9j/AAAA") }),
		"menu.arrangeProducts": () => ({ productIds: some(() => any("product").id) }),
		"menu.arrangeCategories": () => ({ names: some(() => any("product").category) }),
		"menu.colourCategory": () => ({ name: any("product").category, colour: pick(["red", "teal"]) }),
		"stock.adjust": () => ({
			replaces: sometimes(anyMovement("adjust")),
			locationId,
			itemId,
			...pick([
				{ qtyDelta: amount(), reason: "received" },
				{ qtyDelta: `-${amount()}`, reason: "waste" },
			]),
		}),
		"stock.undoAdjust": () => ({ id: anyMovement("adjust") }),
		"stock.undoTransfer": () => ({ id: anyMovement("transferOut") }),
		"stock.transfer": () => ({
			replaces: sometimes(anyMovement("transferOut")),
			itemId,
			fromLocationId: locationId,
			toLocationId: somewhere(),
			qty: amount(),
		}),
		"stock.count": () => ({
			locationId,
			kind: "closing",
			lines: [...new Set(some(() => any("item").id, 8))].map((id) => ({
				itemId: id,
				counted: amount(),
				at: now - between(0, 3) * HOUR,
			})),
		}),
		"stock.correctCount": () => ({ ...countedLine(), counted: amount() }),
		"stock.removeCount": () => (chance(0.5) ? countedLine() : { id: any("stockCount").id }),
		"stock.countKind": () => ({ id: any("stockCount").id, kind: pick(["opening", "closing"]) }),
		"purchase.record": () => ({
			replaces: sometimes(pick(records.all("purchase"))?.id),
			backdatedTo: sometimes(now - between(1, 100) * HOUR),
			locationId,
			lines: some(() => ({ itemId: any("item").id, qty: amount(), total: amount() })),
		}),
		"purchase.undo": () => ({ id: any("purchase").id }),
		"production.record": () => ({
			replaces: sometimes(pick(records.all("production"))?.id),
			backdatedTo: sometimes(now - between(1, 100) * HOUR),
			locationId,
			itemId: "bun",
			batches: between(1, 2),
			qtyMade: chance(0.1) ? 0 : between(40, 100),
		}),
		"production.undo": () => ({ id: any("production").id }),
		"expense.save": () => ({
			id: newOrOld("expense"),
			locationId,
			amount: amount(),
			category: pick(["other", "stallFee"]),
			...(chance(0.3) && { paidFor: any("event").id }),
			day: sometimes(any("event").startDate) ?? addDays(day, -between(0, 40)),
		}),
		"expense.delete": () => ({ id: any("expense").id }),
		"cash.record": () => ({
			locationId,
			day,
			...pick([
				{ kind: "float" },
				{ kind: "paidOut", category: sometimes("supplies") },
				{ kind: "count" },
			]),
			amount: amount(),
		}),
		"cash.correct": () => ({ id: any("cashEntry").id, amount: amount() }),
		"cash.delete": () => ({ id: any("cashEntry").id }),
		"day.open": () => ({ ...dayStep(), float: sometimes(amount()) }),
		"day.close": () => ({
			...dayStep(),
			fee: sometimes(amount()),
			isFeeFromBox: chance(0.5),
			counted: sometimes(amount()),
		}),
		"event.save"() {
			const startDate = addDays(day, between(-1, 3));
			return {
				id: newOrOld("event"),
				name: pick(["Harbour", "Night market"]),
				locationId,
				startDate,
				endDate: addDays(startDate, 1),
				fee: sometimes(amount()),
				shifts: [{ memberId: any("member").id, date: startDate }],
				edit: sometimes({ fields: [pick(["name", "startDate", "fee"])] }),
			};
		},
		"event.repeat": () => ({
			id: any("event").id,
			every: pick(["week", "twoWeeks", null]),
			until: addDays(day, between(5, 30)),
		}),
		"event.planBy": () => ({ id: any("event").id, planBy: pick(["estimate", "suggestion"]) }),
		"market.save": () => ({ eventId: any("event").id, commissionPercent: between(0, 20) }),
		"event.delete": () => ({ id: any("event").id }),
		"event.deletePlan": () => ({ id: any("eventPlan").id }),
		"event.savePlan": () => ({
			id: any("event").id,
			bufferPercent: 10,
			overrides: [],
			products: [{ productId, qty: 5 }],
			items: [],
		}),
		"call.note": () => ({ route: "POST /imports/:id", id: "items" }),
		"business.update": () => ({
			...records.business,
			dayStart: pick(["00:00", "04:00"]),
			cashRounding: sometimes("0.05"),
			currency: pick(["USD", "USD", "JPY"]),
		}),
	};
}
