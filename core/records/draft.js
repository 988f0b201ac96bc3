/** Unsaved changes on top of a source of records. Commands read and write through a draft. */
import { MissingRecord } from "../base/refusal.js";
import { phrase } from "../language/messages.js";
import { timeOf, totalId } from "./kinds.js";
import { isInSpan } from "./spans.js";
import { Tally } from "./tally.js";

export class Draft {
	written = {};
	tallies = {};
	undoLog = [];
	additions = [];
	/** Work that several commands share: null, or anything with `finish()`. */
	postponed = null;

	/** `source` has `get`, `all`, `since` and `within`, as `Records` does. */
	constructor(source) {
		this.source = source;
	}

	/** A day's total doesn't yet include what this draft has tallied: only `changes` adds that in. */
	get(kind, id) {
		const record = this.written[kind]?.get(id);
		return record === undefined ? this.source.get(kind, id) : (record ?? undefined);
	}

	/** As `get`, but a missing record refuses the command. */
	need(kind, id) {
		const record = this.get(kind, id);
		if (!record) throw new MissingRecord(kind, id, phrase("records.missing", { kind }));
		return record;
	}

	all(kind) {
		return this.overlay(kind, this.source.all(kind));
	}

	since(kind, at) {
		return this.overlay(kind, this.source.since(kind, at)).filter((record) => timeOf(record) >= at);
	}

	within(kind, span) {
		const records = this.overlay(kind, this.source.within(kind, span));
		return records.filter((record) => isInSpan(record, span));
	}

	unsaved(kind) {
		return this.overlay(kind, []);
	}

	get business() {
		return this.all("business")[0];
	}

	put(kind, record) {
		this.write(kind, record.id, record);
	}

	remove(kind, id) {
		if (this.get(kind, id)) this.write(kind, id, null);
	}

	/** Adds figures to the total of a location's day, or takes them away when `sign` is -1. */
	tally(kind, { locationId, day }, figures, sign = 1) {
		const id = totalId(locationId, day);
		const total = this.source.get(kind, id) ?? { id, locationId, day };
		this.additions.push({ kind, total, figures, sign });
	}

	/** Runs `work`, and takes back everything it changed if it throws. */
	attempt(work) {
		const writes = this.undoLog.length;
		const additions = this.additions.length;
		const { postponed } = this;
		try {
			return work();
		} catch (error) {
			for (const [table, id, before] of this.undoLog.splice(writes).reverse()) {
				if (before === undefined) table.delete(id);
				else table.set(id, before);
			}
			this.additions.length = additions;
			this.postponed = postponed;
			throw error;
		}
	}

	/** Returns `work`'s `result`, the `ids(kind)` that it wrote, and what each was `before(kind, id)`. */
	watch(work) {
		const start = this.undoLog.length;
		const result = work();
		const earlier = new Map();
		for (const [table, id, record] of this.undoLog.slice(start).reverse()) {
			if (!earlier.has(table)) earlier.set(table, new Map());
			earlier.get(table).set(id, record);
		}
		const ofKind = (kind) => earlier.get(this.written[kind]);
		return {
			result,
			ids: (kind) => [...(ofKind(kind)?.keys() ?? [])],
			before: (kind, id) => {
				const record = ofKind(kind).get(id);
				return record === undefined ? this.source.get(kind, id) : (record ?? undefined);
			},
		};
	}

	finishPostponed() {
		const { postponed } = this;
		this.postponed = null;
		postponed?.finish();
	}

	/** What changed: a Map by id for each kind, with null for a removed record. */
	changes() {
		this.finishPostponed();
		this.keep();
		const changes = { ...this.written };
		for (const [kind, open] of Object.entries(this.tallies)) {
			changes[kind] = new Map();
			for (const [id, { total, tally }] of open) {
				changes[kind].set(id, { ...total, figures: tally.result(total.figures) });
			}
		}
		return Object.fromEntries(Object.entries(changes).filter(([, table]) => table.size > 0));
	}

	/** Makes the changes so far final, so that a failed `attempt` can no longer take them back. */
	keep() {
		this.undoLog = [];
		for (const { kind, total, figures, sign } of this.additions.splice(0)) {
			const open = (this.tallies[kind] ??= new Map());
			if (!open.has(total.id)) open.set(total.id, { total, tally: new Tally() });
			open.get(total.id).tally.add(figures, sign);
		}
	}

	write(kind, id, record) {
		const table = (this.written[kind] ??= new Map());
		this.undoLog.push([table, id, table.get(id)]);
		table.set(id, record);
	}

	overlay(kind, records) {
		const table = this.written[kind];
		if (!table?.size) return records;
		return [...records.filter(({ id }) => !table.has(id)), ...[...table.values()].filter(Boolean)];
	}
}
