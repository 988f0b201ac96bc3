/**
 * A business's records as `core` reads them, loaded as they are asked for. A read of something not
 * yet loaded is noted as a miss: the caller loads the misses and runs its work again.
 */
import { DAY } from "@awning/core/days.js";
import { isHistory, KINDS } from "@awning/core/records/kinds.js";
import { Statement } from "./statement.js";
import { asTimestamp } from "./tables.js";

// Work that keeps coming back for more of the catalogue is quicker with all of that kind.
const LOADS_BEFORE_WHOLE = 3;

class Shelf {
	records = new Map();
	isWhole = false;
	loadedSince = Infinity;
	loads = 0;
}

function conditionFor({ ids, since }, bind) {
	if (since === undefined) return `id = ANY(${bind([...ids])}::text[])`;
	// The day narrows the search to an index. No zone or day start puts it further back than this.
	const earliestDay = new Date(since - 2 * DAY).toISOString().slice(0, 10);
	return `day >= ${bind(earliestDay)} AND at >= ${asTimestamp(bind(since))}`;
}

export class StoredRecords {
	shelves = {};
	misses = new Map();

	constructor(db, businessId) {
		this.db = db;
		this.businessId = businessId;
	}

	get(kind, id) {
		const shelf = this.shelf(kind);
		const record = shelf.records.get(id);
		if (record === undefined && !shelf.isWhole) this.miss(kind).ids.add(id);
		return record ?? undefined;
	}

	all(kind) {
		const shelf = this.shelf(kind);
		if (!shelf.isWhole) this.miss(kind).whole = true;
		return [...shelf.records.values()].filter(Boolean);
	}

	since(kind, at) {
		const shelf = this.shelf(kind);
		if (at < shelf.loadedSince) this.miss(kind).since = Math.min(at, this.miss(kind).since ?? at);
		return [...shelf.records.values()].filter((record) => record?.at >= at);
	}

	async loadMisses() {
		const misses = [...this.misses].sort(([a], [b]) => (a < b ? -1 : 1));
		this.misses.clear();
		const statement = new Statement(this.businessId);
		const reads = {};
		for (const [kind, miss] of misses) {
			const isCatalogue = kind in KINDS && !isHistory(kind) && kind !== "heldSale";
			miss.whole ||= isCatalogue && this.shelf(kind).loads >= LOADS_BEFORE_WHOLE;
			reads[kind] = statement.records(kind, miss.whole ? [] : [conditionFor(miss, statement.bind)]);
		}
		const loaded = await statement.select(this.db, reads);
		for (const [kind, miss] of misses) {
			const shelf = this.shelf(kind);
			shelf.loads += 1;
			if (miss.whole) shelf.isWhole = true;
			else if (miss.since !== undefined) shelf.loadedSince = miss.since;
			else for (const id of miss.ids) shelf.records.set(id, null);
			for (const record of loaded[kind]) shelf.records.set(record.id, record);
		}
	}

	shelf(kind) {
		return (this.shelves[kind] ??= new Shelf());
	}

	miss(kind) {
		if (!this.misses.has(kind)) this.misses.set(kind, { ids: new Set() });
		return this.misses.get(kind);
	}
}
