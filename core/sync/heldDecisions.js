/** The owner's say over held work. */
import { businessDay } from "../base/days.js";
import { parse } from "../base/fields.js";
import { totalsOf } from "../sales/charged.js";
import { minutesWaited, STALE_MINUTES } from "../sales/queue.js";
import { tenderOf, whyUnsettled } from "../sales/settlement.js";
import { runCommand } from "./commands.js";
import { settleCommand } from "./heldSales.js";
import { commandsOf, heldSaleSchema } from "./heldSummaries.js";

/** The owner vouches that it was paid, so bad totals, a short tender or a future date can't stop it. */
function vouchedFor(command) {
	const sale = parse(heldSaleSchema, command.payload);
	const { total } = totalsOf(sale);
	if (whyUnsettled(sale, total)) sale.payments = null;
	if (tenderOf(sale, total).change === null) sale.tendered = null;
	if (sale.backdatedTo > command.createdAt) sale.backdatedTo = null;
	return { ...command, payload: sale };
}

/** Nobody is still waiting for a sale that has been held for long. */
function keepOutOfQueue(draft, order, now) {
	if (minutesWaited(order, now) >= STALE_MINUTES)
		draft.put("order", { ...order, status: "claimed" });
}

const idsOf = (commands) => commands.map(({ id }) => id);

/** Tells the phone that sent some held commands what became of them. */
function putVerdict(draft, id, { accepted = [], dismissed = [] }, now) {
	const day = businessDay(now, draft.business);
	draft.put("heldVerdict", {
		id,
		day,
		acceptedIds: idsOf(accepted),
		dismissedIds: idsOf(dismissed),
	});
}

export function dismissHeldSale(draft, id, now) {
	putVerdict(draft, id, { dismissed: commandsOf(draft.need("heldSale", id)) }, now);
	draft.remove("heldSale", id);
}

/** Once its first command has applied, ends a hold and gives each later command to `settle`. */
export function releaseHeld(draft, held, now, settle) {
	const [first, ...later] = commandsOf(held);
	draft.remove("heldSale", held.id);
	const statuses = later.map((command) => settle(command).status);
	const having = (status) => later.filter((command, index) => statuses[index] === status);
	const verdict = { accepted: [first, ...having("applied")], dismissed: having("refused") };
	putVerdict(draft, held.id, verdict, now);
}

/** Applies held work as it was made, then whichever of its later changes still apply. */
export function acceptHeldSale(draft, id, now) {
	const held = draft.need("heldSale", id);
	const [first] = commandsOf(held);
	const sender = { memberId: held.memberId, now, approved: true };
	const written = draft.watch(() => {
		runCommand(draft, held.change ? first : vouchedFor(first), sender);
		const { locationId } = held.change ?? draft.need("order", id);
		if (locationId) draft.need("location", locationId);
		releaseHeld(draft, held, now, (command) => settleCommand(draft, command, sender));
	});
	for (const orderId of written.ids("order")) {
		const order = draft.need("order", orderId);
		if (order.createdAt >= held.at) keepOutOfQueue(draft, order, now);
	}
}
