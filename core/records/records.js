/** A business's records, read-only. A change makes a new set that shares what it left alone. */
import { timeOf } from "./kinds.js";
import { isInSpan } from "./spans.js";
import { Table } from "./table.js";

const EMPTY = new Table();
const lists = new WeakMap();

export class Records {
	/** `tables` maps each kind to a Map of its records by id. */
	constructor(tables = {}) {
		this.byKind = {};
		for (const kind in tables) this.byKind[kind] = new Table(tables[kind]);
	}

	ofKind(kind) {
		return this.byKind[kind] ?? EMPTY;
	}

	/** A kind's records by id. The Map is shared until that kind changes. */
	table(kind) {
		return this.ofKind(kind).whole();
	}

	get tables() {
		return Object.fromEntries(Object.keys(this.byKind).map((kind) => [kind, this.table(kind)]));
	}

	get(kind, id) {
		return this.ofKind(kind).get(id);
	}

	/** Every record of a kind. The array is shared until that kind changes: copy it to sort it. */
	all(kind) {
		const table = this.table(kind);
		if (!lists.has(table)) lists.set(table, Object.freeze([...table.values()]));
		return lists.get(table);
	}

	since(kind, at) {
		return this.all(kind).filter((record) => timeOf(record) >= at);
	}

	within(kind, span) {
		return this.all(kind).filter((record) => isInSpan(record, span));
	}

	/** Only a draft has records that the day totals don't include yet. */
	unsaved() {
		return [];
	}

	get business() {
		return this.all("business")[0];
	}

	/** `changes` has the shape of `tables`, with null for a record that is gone. */
	with(changes) {
		const next = new Records();
		next.byKind = { ...this.byKind };
		for (const [kind, changed] of Object.entries(changes)) {
			if (changed.size > 0) next.byKind[kind] = next.ofKind(kind).with(changed);
		}
		return next;
	}
}

/** Some kinds only. Reading another would show a wrong number, so it throws instead. */
export class ChosenRecords extends Records {
	ofKind(kind) {
		const table = this.byKind[kind];
		if (!table) throw new TypeError(`Ask for "${kind}" records to read them.`);
		return table;
	}
}
