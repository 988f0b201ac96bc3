/**
 * The records of one kind. A sale changes a few of thousands, so recent changes are kept in a small
 * Map of their own. The table is copied only when it is read whole or that Map grows large.
 */
const MOST_RECENT_CHANGES = 200;
const NONE = new Map();

function merged(base, ...layers) {
	const records = new Map(base);
	for (const changed of layers) {
		for (const [id, record] of changed) {
			if (record) records.set(id, record);
			else records.delete(id);
		}
	}
	return records;
}

export class Table {
	/** Both are Maps by id. `recent` has null for a record that is gone. */
	constructor(base = new Map(), recent = NONE) {
		this.base = base;
		this.recent = recent;
	}

	get(id) {
		const record = this.recent.get(id);
		return record === undefined ? this.base.get(id) : (record ?? undefined);
	}

	/** Every record by id, in the same Map each time. */
	whole() {
		if (this.recent !== NONE) {
			this.base = merged(this.base, this.recent);
			this.recent = NONE;
		}
		return this.base;
	}

	with(changed) {
		const { base, recent } = this;
		if (recent.size + changed.size > MOST_RECENT_CHANGES)
			return new Table(merged(base, recent, changed));
		const both = new Map(recent);
		changed.forEach((record, id) => both.set(id, record));
		return new Table(base, both);
	}
}
