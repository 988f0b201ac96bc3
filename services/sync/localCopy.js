/**
 * The server's last known records, in memory and in storage. A save writes changed chunks under new
 * keys and then flips one manifest key, so a kill at any write leaves the old copy or the new.
 */
import { isHistory, localStart } from "@awning/core/records/kinds.js";
import { Records } from "@awning/core/records/records.js";
import { chunkOf, cutIntoPieces, gatherChunks, isPastChunk, kindOfChunk } from "./chunks.js";

const EMPTY_MANIFEST = {
	format: 1,
	cursor: null,
	day: null,
	coveredThrough: 0,
	lastPiece: 0,
	chunks: {},
	lean: false,
};

export class LocalCopy {
	records = new Records();
	cursor = null;
	/** The business day of the last pull. History is held for the days up to it. */
	day = null;
	/** False when earlier days were dropped for room and haven't been pulled again. */
	hasPast = true;

	manifest = EMPTY_MANIFEST;
	lastPiece = 0;
	/** The chunks that storage doesn't have yet, or null for all of them. */
	unsaved = new Set();
	isShortOfRoom = false;

	constructor(storage, prefix) {
		this.storage = storage;
		this.prefix = `${prefix}copy/`;
	}

	async load(storedKeys) {
		const manifest =
			JSON.parse(await this.storage.getItem(this.keyOf("manifest"))) ?? EMPTY_MANIFEST;
		const named = Object.values(manifest.chunks).flat().map(this.keyOf);
		const pieces = new Map(named.length > 0 ? await this.storage.multiGet(named) : []);
		const textsOf = (chunk) => manifest.chunks[chunk].map((piece) => pieces.get(this.keyOf(piece)));
		const missing = Object.keys(manifest.chunks).filter((chunk) => textsOf(chunk).includes(null));
		const isUsable = missing.every((chunk) => isPastChunk(chunk, manifest.day));

		this.manifest = manifest;
		this.lastPiece = manifest.lastPiece;
		this.day = manifest.day;
		this.hasPast = missing.length === 0 && !manifest.lean;
		this.cursor = this.hasPast ? manifest.cursor : null;
		const tables = {};
		for (const chunk of isUsable ? Object.keys(manifest.chunks) : []) {
			if (!this.hasPast && isPastChunk(chunk, manifest.day)) continue;
			const table = (tables[kindOfChunk(chunk)] ??= new Map());
			for (const record of JSON.parse(textsOf(chunk).join(""))) table.set(record.id, record);
		}
		this.records = new Records(tables);

		const isOrphan = (key) =>
			key.startsWith(this.prefix) && key !== this.keyOf("manifest") && !pieces.has(key);
		await this.erase(storedKeys.filter(isOrphan));
	}

	/** Takes in a finished pull, in memory. */
	apply({ changes, reset, cursor, today }) {
		if (reset) Object.assign(this, { records: new Records(), unsaved: null, hasPast: true });
		this.change(changes);
		if (today !== this.day) this.change(this.expiredBy(today));
		this.cursor = cursor;
		this.day = today;
	}

	async save(coveredThrough) {
		const { manifest, unsaved, cursor, day } = this;
		const marks = { cursor, day, coveredThrough };
		if (unsaved?.size === 0 && Object.keys(marks).every((key) => marks[key] === manifest[key]))
			return;
		const lean = this.isShortOfRoom;
		const isKept = (chunk) => !lean || !isPastChunk(chunk, day);
		const untouched = ([chunk]) => unsaved && !unsaved.has(chunk) && isKept(chunk);
		const chunks = Object.fromEntries(Object.entries(manifest.chunks).filter(untouched));
		const writes = [];
		for (const [chunk, records] of gatherChunks(this.records, unsaved)) {
			if (records.length === 0 || !isKept(chunk)) continue;
			chunks[chunk] = cutIntoPieces(JSON.stringify(records)).map((text) => {
				writes.push([this.keyOf(++this.lastPiece), text]);
				return this.lastPiece;
			});
		}
		const next = {
			...EMPTY_MANIFEST,
			...marks,
			lastPiece: this.lastPiece,
			chunks,
			lean,
		};
		try {
			if (writes.length > 0) await this.storage.multiSet(writes);
			await this.storage.setItem(this.keyOf("manifest"), JSON.stringify(next));
		} catch (error) {
			await this.erase(writes.map(([key]) => key));
			throw error;
		}
		this.manifest = next;
		this.unsaved = new Set();
		await this.eraseChunks(manifest, (chunk) => chunks[chunk] !== manifest.chunks[chunk]);
	}

	/** Makes room by dropping earlier days from storage. The next start pulls them again. */
	async dropPast() {
		this.isShortOfRoom = true;
		await this.eraseChunks(this.manifest, (chunk) => isPastChunk(chunk, this.manifest.day));
	}

	async clear() {
		await this.storage.removeItem(this.keyOf("manifest"));
		await this.erase(
			(await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix)),
		);
	}

	change(changes) {
		for (const [kind, changed] of this.unsaved ? Object.entries(changes) : []) {
			for (const [id, record] of changed) {
				const versions = [this.records.get(kind, id), record].filter(Boolean);
				for (const version of versions) this.unsaved.add(chunkOf(kind, version));
			}
		}
		this.records = this.records.with(changes);
	}

	expiredBy(today) {
		const expired = {};
		for (const kind of Object.keys(this.records.tables).filter(isHistory)) {
			const oldest = localStart(kind, today);
			const old = this.records.all(kind).filter(({ day }) => day < oldest);
			expired[kind] = new Map(old.map(({ id }) => [id, null]));
		}
		return expired;
	}

	keyOf = (piece) => `${this.prefix}${piece}`;

	eraseChunks({ chunks }, isGone) {
		return this.erase(
			Object.keys(chunks)
				.filter(isGone)
				.flatMap((chunk) => chunks[chunk].map(this.keyOf)),
		);
	}

	async erase(keys) {
		if (keys.length > 0) await this.storage.multiRemove(keys);
	}
}
