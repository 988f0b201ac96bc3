/** How the local copy is cut up, so that a sale rewrites little and no stored value is large. */
import { DAY, MINUTE } from "@awning/core/base/days.js";
import { isHistory, keptDayOf, timeOf } from "@awning/core/records/kinds.js";

const CATALOGUE_PARTS = 8;
const BUSY_KINDS = ["order", "stockEntry"];
const BUSY_SPAN = 15 * MINUTE;

const dayOf = (kind, record) => (isHistory(kind) ? keptDayOf(record) : "");

function partOf(kind, record) {
	if (!isHistory(kind)) return record.id.charCodeAt(0) % CATALOGUE_PARTS;
	return BUSY_KINDS.includes(kind) ? Math.floor((timeOf(record) % DAY) / BUSY_SPAN) : 0;
}

/** The chunk that holds a record: "kind/day/part", with no day for the catalogue. */
export const chunkOf = (kind, record) => `${kind}/${dayOf(kind, record)}/${partOf(kind, record)}`;

export const kindOfChunk = (chunk) => chunk.split("/")[0];

export const isCatalogueChunk = (chunk) => chunk.split("/")[1] === "";

export function isPastChunk(chunk, today) {
	const [, day] = chunk.split("/");
	return day !== "" && day < today;
}

/** The records that belong in each of the named chunks, or in every chunk when `names` is null. */
export function gatherChunks(records, names) {
	const chunks = new Map([...(names ?? [])].map((name) => [name, []]));
	const kinds = names ? new Set([...names].map(kindOfChunk)) : Object.keys(records.tables);
	const parts = names && new Set([...names].map((name) => Number(name.split("/")[2])));
	for (const kind of kinds) {
		for (const record of records.all(kind)) {
			if (parts && !parts.has(partOf(kind, record))) continue;
			const name = chunkOf(kind, record);
			if (!names && !chunks.has(name)) chunks.set(name, []);
			chunks.get(name)?.push(record);
		}
	}
	return chunks;
}
