/** The server's last known records, in memory and in storage. */
import { isHistory, keptDayOf, localStart } from "@awning/core/records/kinds.js";
import { Records } from "@awning/core/records/records.js";
import { ChunkStore } from "../stored/chunkStore.js";
import { formatOf, migrate } from "../stored/formats.js";
import { chunkOf, gatherChunks, isCatalogueChunk, isPastChunk, kindOfChunk } from "./chunks.js";

const FORMAT = formatOf("copy");

function recordsFrom(kindsAndRecords) {
	const tables = {};
	for (const [kind, record] of kindsAndRecords) (tables[kind] ??= new Map()).set(record.id, record);
	return new Records(tables);
}

/** A release that didn't know a kind has filed its records as the catalogue's. */
const isMisfiled = ([chunk, [first]]) => chunkOf(kindOfChunk(chunk), first) !== chunk;

const catalogueOf = (changes) =>
	Object.fromEntries(Object.entries(changes).filter(([kind]) => !isHistory(kind)));

const isReadable = (chunks) => chunks.every(([, records]) => records);

export class LocalCopy {
	records = new Records();
	cursor = null;
	/** The business day of the last pull. History is held for the days up to it. */
	day = null;
	/** False when earlier days were dropped for room and haven't been pulled again. */
	hasPast = true;
	/** False while the copy has the catalogue alone, which is enough to sell from. */
	hasToday = true;

	/** The chunks that storage doesn't have yet, or null for all of them. */
	unsaved = null;
	isShortOfRoom = false;

	constructor(storage, prefix) {
		const piecePrefix = `${prefix}copy/`;
		this.store = new ChunkStore(storage, { manifestKey: `${piecePrefix}manifest`, piecePrefix });
	}

	/** The place in the outbox of the last command whose effect the stored copy includes. */
	get coveredThrough() {
		return this.store.manifest.coveredThrough ?? 0;
	}

	/** Whatever can't be read is left out, and the cursor with it, so that the next pull is a fresh one. */
	async load() {
		const chunks = [...(await this.store.read().catch(() => []))];
		const { format, day } = this.store.manifest;
		const catalogue = chunks.filter(([chunk]) => isCatalogueChunk(chunk));
		const present = chunks.filter(([chunk]) => !isPastChunk(chunk, day));
		const kept = [chunks, present, catalogue].find(isReadable);
		if (!kept?.length || format > FORMAT) return;

		const records = kept.flatMap(([chunk, list]) => {
			const kind = kindOfChunk(chunk);
			return list.map((record) => [kind, record]);
		});
		const stored = migrate("copy", { ...this.store.manifest, records }, format);
		this.records = recordsFrom(stored.records);
		this.day = day;
		this.hasPast = kept === chunks && stored.hasPast;
		this.hasToday = kept !== catalogue && stored.hasToday;
		this.cursor = this.hasPast ? stored.cursor : null;
		if (format === FORMAT && !kept.some(isMisfiled)) this.unsaved = new Set();
	}

	/** Takes in a pull, in memory. Of one that has `more` to come, it takes only the catalogue. */
	apply({ changes, reset, cursor, today, more }) {
		if (reset) Object.assign(this, { records: new Records(), unsaved: null });
		this.change(more ? catalogueOf(changes) : changes);
		if (today !== this.day) this.change(this.expiredBy(today));
		this.hasPast = !more;
		this.hasToday = !more;
		this.cursor = more ? null : cursor;
		this.day = today;
	}

	async save(coveredThrough) {
		const { store, unsaved, cursor, day, hasToday } = this;
		const marks = { cursor, day, coveredThrough };
		const isMarked = Object.keys(marks).every((key) => marks[key] === store.manifest[key]);
		if (unsaved?.size === 0 && isMarked) return;

		const hasPast = this.hasPast && !this.isShortOfRoom;
		const isKept = (chunk) => hasPast || !isPastChunk(chunk, day);
		const outdated = store.names().filter((chunk) => !unsaved || !isKept(chunk));
		const texts = new Map(outdated.map((chunk) => [chunk, null]));
		for (const [chunk, records] of gatherChunks(this.records, unsaved)) {
			texts.set(chunk, records.length > 0 && isKept(chunk) ? JSON.stringify(records) : null);
		}
		await store.write({ format: FORMAT, ...marks, hasPast, hasToday }, texts);
		this.unsaved = new Set();
	}

	/** Makes room by dropping earlier days from storage. The next start pulls them again. */
	async dropPast() {
		const { store } = this;
		this.isShortOfRoom = true;
		await store.drop(store.names().filter((chunk) => isPastChunk(chunk, store.manifest.day)));
	}

	clear() {
		return this.store.clear();
	}

	change(changes) {
		if (this.unsaved) this.noteUnsaved(changes);
		this.records = this.records.with(changes);
	}

	noteUnsaved(changes) {
		for (const [kind, changed] of Object.entries(changes)) {
			for (const [id, record] of changed) {
				const versions = [this.records.get(kind, id), record].filter(Boolean);
				for (const version of versions) this.unsaved.add(chunkOf(kind, version));
			}
		}
	}

	expiredBy(today) {
		const expired = {};
		for (const kind of Object.keys(this.records.tables).filter(isHistory)) {
			const oldest = localStart(kind, today);
			const old = this.records.all(kind).filter((record) => keptDayOf(record) < oldest);
			expired[kind] = new Map(old.map(({ id }) => [id, null]));
		}
		return expired;
	}
}
