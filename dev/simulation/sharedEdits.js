/**
 * Records that the owner's two phones both edit, each from its own stale copy. Each phone keeps to
 * fields of its own, so whatever the order of arrival, its last change to each must stand.
 */
import assert from "node:assert/strict";
import { asEdit } from "@awning/core/records/edits.js";
import { readStored } from "../harness/readStored.js";

const idOf = (kind) => `shared-${kind}`;

/** By kind, a field for the first phone and one for the second. */
const OWN_FIELDS = {
	product: ["name", "basePrice"],
	item: ["lowStockLevel", "name"],
	event: ["name", "dailyGoal"],
	expense: ["amount", "note"],
};
const SHARED_KINDS = Object.keys(OWN_FIELDS);

/** What the other random commands may pick from. */
export const withoutShared = (records) =>
	records.with(
		Object.fromEntries(SHARED_KINDS.map((kind) => [kind, new Map([[idOf(kind), null]])])),
	);

function firstSaves(locationId) {
	const day = "2027-01-08";
	return {
		product: { name: "Shared", category: "Shared", basePrice: 1 },
		item: { name: "Shared", kind: "packaging", unit: "pc" },
		event: { name: "Shared", locationId, startDate: "2027-12-01", endDate: "2027-12-01" },
		expense: { locationId, amount: 1, category: "other", day },
	};
}

/** `send(phone, type, payload)` resolves to the command's id, if the phone stored it. */
export async function startSharedEdits(server, owner, { random, send }) {
	for (const [kind, details] of Object.entries(firstSaves(owner.locationId))) {
		await owner.send(`${kind}.save`, { id: idOf(kind), ...details });
	}
	/** By what was changed, the last command that changed it and a test that its change `stands`. */
	const promises = new Map();
	let count = 1;

	function anyChange(kind, record, side) {
		const value = String(++count);
		const saving = (changes) => [`${kind}.save`, asEdit(record, record, { ...record, ...changes })];
		if (kind === "expense" && random.chance(0.2)) {
			const command = ["expense.delete", { id: record.id }];
			return { what: "deletion", command, stands: (stored) => !stored };
		}
		if (kind === "product" && random.chance(0.4)) {
			const size = { id: `size-${value}`, name: value, priceDelta: "0" };
			const command = saving({ variants: [...record.variants, size] });
			return {
				what: size.id,
				command,
				stands: ({ variants }) => variants.some(({ id }) => id === size.id),
			};
		}
		const what = OWN_FIELDS[kind][side];
		const stands = (stored) => promises.has(`${kind} deletion`) || stored[what] === value;
		return { what, command: saving({ [what]: value }), stands };
	}

	return {
		/** `side` is 0 for the first phone and 1 for the second. */
		async edit(phone, side) {
			const kind = SHARED_KINDS[random.between(0, SHARED_KINDS.length - 1)];
			const record = phone.state.records.get(kind, idOf(kind));
			if (!record) return;
			const { what, command, stands } = anyChange(kind, record, side);
			const id = await send(phone, ...command);
			if (id)
				promises.set(`${kind} ${what}`, { kind, stands, isExcused: () => phone.hasGivenUp(id) });
		},

		/** Renames a member from a phone that may not know of their latest rights. */
		async rename(phone, memberId) {
			const stale = phone.state.records.get("member", memberId);
			if (!stale) return;
			async function termsNow() {
				const { member } = await readStored(server, owner.account.businessId);
				const { rights, assignments } = member.find(({ id }) => id === memberId);
				return { rights, assignments };
			}
			const terms = await termsNow();
			await owner.http.put(
				`/members/${memberId}`,
				asEdit(stale, stale, { ...stale, name: `Ben ${++count}` }),
			);
			assert.deepEqual(await termsNow(), terms, "a rename changes no right");
		},

		/** After a restore, a command is excused if its phone had no room to keep it for repeating. */
		async check({ wasRestored }) {
			const stored = await readStored(server, owner.account.businessId);
			for (const [what, { kind, stands, isExcused }] of promises) {
				if (wasRestored && isExcused()) continue;
				assert.ok(stands(stored[kind].find(({ id }) => id === idOf(kind))), `the ${what} stands`);
			}
		},
	};
}
