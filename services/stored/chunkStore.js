/**
 * Named chunks of JSON, of any size. A write puts chunks in pieces under new keys and then flips one
 * manifest key to name them, so a kill at any point leaves the old contents or the new.
 */
import { parseOrNull, removeKeys } from "./values.js";

// At three bytes a character at worst, a piece stays under 256 KB.
export const PIECE_LENGTH = 80_000;

const EMPTY_MANIFEST = { lastPiece: 0, chunks: {} };

export function cutIntoPieces(text) {
	const pieces = [];
	for (let start = 0; start < text.length; start += pieces.at(-1).length) {
		const splitsEmoji = text.codePointAt(start + PIECE_LENGTH - 1) > 0xffff;
		pieces.push(text.slice(start, start + PIECE_LENGTH + Number(splitsEmoji)));
	}
	return pieces;
}

export class ChunkStore {
	/** Each chunk's pieces, beside the details that the last write was given. */
	manifest = EMPTY_MANIFEST;

	constructor(storage, { manifestKey, piecePrefix, parseManifest = parseOrNull }) {
		this.storage = storage;
		this.manifestKey = manifestKey;
		this.piecePrefix = piecePrefix;
		this.parseManifest = parseManifest;
	}

	/** Resolves to a Map of each chunk's value, which is null if a piece is missing or damaged. */
	async read() {
		const text = await this.storage.getItem(this.manifestKey);
		this.manifest = { ...EMPTY_MANIFEST, ...this.parseManifest(text) };
		const keys = this.keysOf(this.names());
		const pieces = new Map(keys.length > 0 ? await this.storage.multiGet(keys) : []);
		await this.discard((await this.storedPieces()).filter((key) => !pieces.has(key)));
		const valueOf = (name) => {
			const texts = this.keysOf([name]).map((key) => pieces.get(key));
			return texts.every(Boolean) ? parseOrNull(texts.join("")) : null;
		};
		return new Map(this.names().map((name) => [name, valueOf(name)]));
	}

	/** `texts` has the JSON of each chunk that changes, or null for one that goes. The rest stay. */
	async write(details, texts) {
		const replaced = this.keysOf([...texts.keys()]);
		const next = { ...details, lastPiece: this.manifest.lastPiece, chunks: {} };
		for (const name of this.names()) {
			if (!texts.has(name)) next.chunks[name] = this.manifest.chunks[name];
		}
		const writes = [];
		for (const [name, text] of texts) {
			for (const piece of cutIntoPieces(text ?? "")) {
				next.lastPiece += 1;
				(next.chunks[name] ??= []).push(next.lastPiece);
				writes.push([this.piecePrefix + next.lastPiece, piece]);
			}
		}
		try {
			if (writes.length > 0) await this.storage.multiSet(writes);
			await this.writeManifest(next);
		} catch (error) {
			await this.discard(writes.map(([key]) => key));
			throw error;
		}
		this.manifest = next;
		await this.discard(replaced);
	}

	async writeManifest(next) {
		const store = (manifest) => this.storage.setItem(this.manifestKey, JSON.stringify(manifest));
		try {
			await store(next);
		} catch (error) {
			// An iPhone remembers a write that failed, and stores it with the next one that works.
			await store(this.manifest).catch(() => {});
			throw error;
		}
	}

	/** Frees chunks' room with no write, which a full phone would refuse. They then read as missing. */
	drop(names) {
		return this.discard(this.keysOf(names));
	}

	async clear() {
		await this.discard([this.manifestKey, ...(await this.storedPieces())]);
		this.manifest = EMPTY_MANIFEST;
	}

	names() {
		return Object.keys(this.manifest.chunks);
	}

	keysOf(names) {
		const pieces = names.flatMap((name) => this.manifest.chunks[name] ?? []);
		return pieces.map((piece) => this.piecePrefix + piece);
	}

	async storedPieces() {
		const keys = await this.storage.getAllKeys();
		return keys.filter((key) => key.startsWith(this.piecePrefix) && key !== this.manifestKey);
	}

	// A full iPhone can't remove a key either. What stays is found by the next read.
	discard(keys) {
		return removeKeys(this.storage, keys).catch(() => {});
	}
}
