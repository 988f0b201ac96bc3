/** A phone that its owner has locked to selling: what it does without the PIN, and who sells on it. */
import { MINUTE } from "../base/days.js";
import { can, isOwner, whyClosed } from "./rights.js";
import { seatHolders } from "./team.js";

export const PIN_LENGTH = 4;

const FREE_MISSES = 4;
const FIRST_WAIT = MINUTE / 2;
const LONGEST_WAIT = 5 * MINUTE;

/** Serving customers and taking their money. A command that isn't listed needs the PIN. */
const SELLING_COMMANDS = [
	"order.sell",
	"order.status",
	"order.collect",
	"order.cancelSeen",
	"queue.move",
	"product.soldOut",
	"preOrder.take",
	"preOrder.deposit",
	"preOrder.start",
];

export const needsPin = (commandType) => !SELLING_COMMANDS.includes(commandType);

/** How long the next try must wait, after so many wrong PINs in a row. */
export const waitAfter = (misses) =>
	misses <= FREE_MISSES ? 0 : Math.min(FIRST_WAIT * 2 ** (misses - FREE_MISSES - 1), LONGEST_WAIT);

/** The owner, then the staff who may sell at a location on a day. An open invite is enough. */
export function sellersAt(records, { locationId, day }, now) {
	const maySell = (member) => can(member, "sales") && !whyClosed(records, member, locationId, day);
	return [
		...records.all("member").filter(isOwner),
		...seatHolders(records, "staff", now).filter(maySell),
	];
}
