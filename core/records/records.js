/** A business's records, read-only. A change makes a new set that shares the untouched tables. */
const EMPTY = new Map();
const lists = new WeakMap();

export class Records {
	/** `tables` maps each kind to a Map of its records by id. */
	constructor(tables = {}) {
		this.tables = tables;
	}

	table(kind) {
		return this.tables[kind] ?? EMPTY;
	}

	get(kind, id) {
		return this.table(kind).get(id);
	}

	/** Every record of a kind. The array is shared until that kind changes: copy it to sort it. */
	all(kind) {
		const table = this.table(kind);
		if (!lists.has(table)) lists.set(table, Object.freeze([...table.values()]));
		return lists.get(table);
	}

	since(kind, at) {
		return this.all(kind).filter((record) => record.at >= at);
	}

	get business() {
		return this.all("business")[0];
	}

	/** `changes` has the shape of `tables`, with null for a record that is gone. */
	with(changes) {
		const tables = { ...this.tables };
		for (const [kind, changed] of Object.entries(changes)) {
			if (changed.size === 0) continue;
			tables[kind] = new Map(tables[kind]);
			for (const [id, record] of changed) {
				if (record) tables[kind].set(id, record);
				else tables[kind].delete(id);
			}
		}
		return new Records(tables);
	}
}

/** Some kinds only. Reading another would show a wrong number, so it throws instead. */
export class ChosenRecords extends Records {
	table(kind) {
		const table = this.tables[kind];
		if (!table) throw new Error(`Ask for "${kind}" records to read them.`);
		return table;
	}
}
