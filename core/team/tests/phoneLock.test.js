/** What a locked phone does without its PIN, and whose its sales are. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createStall } from "../../../dev/harness/stall.js";
import { COMMANDS } from "../../sync/commands.js";
import { needsPin, sellersAt } from "../phoneLock.js";
import { removeMember, setPlan } from "../team.js";

const sellerIds = (stall, locationId = "main") =>
	sellersAt(stall.records(), { locationId, day: stall.today() }, stall.now()).map(({ id }) => id);

test("selling and queue work need no PIN, and giving money back does", () => {
	assert.deepEqual(["order.sell", "order.status", "queue.move"].filter(needsPin), []);
	const guarded = ["order.void", "order.refund", "order.undoVoid", "order.method", "cash.record"];
	assert.deepEqual(guarded.filter(needsPin), guarded);
});

test("whatever takes more than the sales right needs the PIN", () => {
	const open = Object.keys(COMMANDS).filter((type) => !needsPin(type));
	assert.deepEqual([...new Set(open.map((type) => COMMANDS[type].right))], ["sales"]);
});

test("the sellers are the owner and the staff who may sell here today", () => {
	const stall = createStall();
	stall.addLocation("pier");
	stall.addStaff("ben", { sales: true });
	stall.addStaff("cook", { inventory: true });
	stall.addStaff("dee", { sales: true }, [{ locationId: "pier", from: null, to: null }]);
	stall.addStaff("eli", { sales: true }, [{ locationId: "main", from: "2027-02-01", to: null }]);
	stall.addStaff("fay", { sales: true });
	stall.change((draft) => removeMember(draft, "fay", stall.now()));
	assert.deepEqual(sellerIds(stall), ["owner", "ben"]);
	assert.deepEqual(sellerIds(stall, "pier"), ["owner", "dee"]);

	stall.change((draft) => setPlan(draft, "stallPro", stall.now()));
	assert.deepEqual(sellerIds(stall), ["owner"]);
});
