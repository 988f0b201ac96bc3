/** A draft that keeps a business within `RECORD_LIMITS`, whichever rule or route writes to it. */
import { kilobytes, megabytes, RECORD_LIMITS } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { Draft } from "@awning/core/records/draft.js";

const sizeOf = (record) => (record ? Buffer.byteLength(JSON.stringify(record)) : 0);

/** A late sale can give an item's cost more digits, and must never be refused for that. */
const sizeWithoutCost = (record) => sizeOf(record && { ...record, unitCost: undefined });

/** Only growth is refused, so a business that is already past a limit can still edit and delete. */
function whyOverLimit({ name, records, bytes, each }, usage, growth, size) {
	if (growth.records > 0 && usage.records > records) {
		return phrase("limits.recordCount", { count: records, records: name });
	}
	if (growth.bytes <= 0) return null;
	if (size > each) return phrase("limits.recordSize", { records: name, size: kilobytes(each) });
	return usage.bytes > bytes
		? phrase("limits.recordsSize", { records: name, size: megabytes(bytes) })
		: null;
}

export class LimitedDraft extends Draft {
	/** Roughly how much it holds: each written record counts once, at its first size. */
	bytes = 0;

	/** `usage` has the `{ records, bytes }` of each kind that earlier drafts on `stored` changed. */
	constructor(stored, usage = {}) {
		super(stored);
		this.usage = usage;
	}

	attempt(work) {
		const { usage, bytes } = this;
		try {
			return super.attempt(work);
		} catch (error) {
			Object.assign(this, { usage, bytes });
			throw error;
		}
	}

	write(kind, id, record) {
		if (RECORD_LIMITS[kind]) this.countChange(kind, this.get(kind, id), record);
		if (!this.written[kind]?.has(id)) this.bytes += sizeOf(record);
		super.write(kind, id, record);
	}

	countChange(kind, before, record) {
		const limit = RECORD_LIMITS[kind];
		const measure = limit.bytes ? sizeWithoutCost : () => 0;
		const size = measure(record);
		const growth = { records: (record ? 1 : 0) - (before ? 1 : 0), bytes: size - measure(before) };
		if (growth.records === 0 && growth.bytes === 0) return;
		const { records, bytes } = this.usage[kind] ?? this.source.usage(kind);
		const usage = { records: records + growth.records, bytes: bytes + growth.bytes };
		const reason = whyOverLimit(limit, usage, growth, size);
		if (reason) throw new Refusal("limit", reason);
		this.usage = { ...this.usage, [kind]: usage };
	}
}
