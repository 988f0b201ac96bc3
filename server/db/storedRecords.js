/**
 * A business's records as `core` reads them, loaded as they are asked for. A read of something not
 * yet loaded is noted as a miss: the caller loads the misses and runs its work again.
 */
import { LIMITS, megabytes } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { isHistory, KINDS } from "@awning/core/records/kinds.js";
import { isInSpan, spanCovers, spanSince } from "@awning/core/records/spans.js";
import { Statement } from "./statement.js";

// Work that keeps coming back for more of the catalogue is quicker with all of that kind.
const LOADS_BEFORE_WHOLE = 3;

export const changeTooLarge = () =>
	new Refusal("tooLarge", phrase("limits.changeSize", { size: megabytes(LIMITS.changeBytes) }));

class Shelf {
	records = new Map();
	isWhole = false;
	spans = [];
	loads = 0;
	usage = null;
}

const isCatalogue = (kind) => kind in KINDS && !isHistory(kind) && kind !== "heldSale";

function readOf(statement, kind, { whole, spans, ids }) {
	if (whole) return statement.records(kind);
	if (spans.length > 0) return statement.recordsWithin(kind, spans);
	return statement.recordsById(kind, [...ids]);
}

const anyCovers = (spans, span) => spans.some((other) => spanCovers(other, span));

const withSpan = (spans, span) =>
	anyCovers(spans, span) ? spans : [...spans.filter((other) => !spanCovers(span, other)), span];

export class StoredRecords {
	shelves = {};
	misses = new Map();
	unmeasured = new Set();
	/** How much has been loaded, as JSON. */
	bytes = 0;

	constructor(businessId) {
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
		return this.within(kind, spanSince(at));
	}

	within(kind, span) {
		const shelf = this.shelf(kind);
		if (!anyCovers(shelf.spans, span)) {
			const miss = this.miss(kind);
			miss.spans = withSpan(miss.spans, span);
		}
		return [...shelf.records.values()].filter((record) => record && isInSpan(record, span));
	}

	/** How many `records` of a kind the business has, and their `bytes`. */
	usage(kind) {
		const { usage } = this.shelf(kind);
		// Measuring reads the whole kind, and a record that looks new may only be waiting to load.
		if (!usage && !this.misses.has(kind)) this.unmeasured.add(kind);
		return usage ?? { records: 0, bytes: 0 };
	}

	get hasMisses() {
		return this.misses.size > 0 || this.unmeasured.size > 0;
	}

	/** Refuses, before they reach this process, records of a kind that take more than `room` bytes. */
	async loadMisses(db, room) {
		const misses = [...this.misses].sort(([a], [b]) => (a < b ? -1 : 1));
		this.misses.clear();
		const statement = new Statement(this.businessId);
		const reads = {};
		for (const [kind, miss] of misses) {
			miss.whole ||= isCatalogue(kind) && this.shelf(kind).loads >= LOADS_BEFORE_WHOLE;
			reads[kind] = statement.textWithin(readOf(statement, kind, miss), room);
		}
		for (const kind of this.unmeasured) reads[`${kind} usage`] = statement.usage(kind);
		const loaded = await statement.select(db, reads);
		for (const kind of this.unmeasured) this.shelf(kind).usage = loaded[`${kind} usage`];
		this.unmeasured.clear();
		for (const [kind, miss] of misses) {
			if (loaded[kind] === null) throw changeTooLarge();
			this.bytes += loaded[kind].length;
			const shelf = this.shelf(kind);
			shelf.loads += 1;
			if (miss.whole) shelf.isWhole = true;
			else if (miss.spans.length > 0) shelf.spans = miss.spans.reduce(withSpan, shelf.spans);
			else for (const id of miss.ids) shelf.records.set(id, null);
			for (const record of JSON.parse(loaded[kind])) shelf.records.set(record.id, record);
		}
	}

	absorb(changes) {
		for (const [kind, changed] of Object.entries(changes)) {
			const { records } = this.shelf(kind);
			for (const [id, record] of changed) records.set(id, record);
		}
	}

	shelf(kind) {
		return (this.shelves[kind] ??= new Shelf());
	}

	miss(kind) {
		if (!this.misses.has(kind)) this.misses.set(kind, { ids: new Set(), spans: [] });
		return this.misses.get(kind);
	}
}
