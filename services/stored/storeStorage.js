/** Keeps zustand's stores, whatever their size: thirty long carts don't fit in one value. */
import { createQueue } from "../queue.js";
import { ChunkStore, PIECE_LENGTH } from "./chunkStore.js";
import { parseOrNull } from "./values.js";

// 1.0.0 kept a long store's whole value in pieces, and listed their keys after this mark.
const PIECES_MARK = "pieces:";

function parseManifest(text) {
	if (!text?.startsWith(PIECES_MARK)) return parseOrNull(text);
	const keys = JSON.parse(text.slice(PIECES_MARK.length));
	return { chunks: { value: keys.map((key) => key.split("/").at(-1)) } };
}

/** A short value goes in the manifest itself, so that a tap costs one write. */
function write(chunks, value) {
	const text = JSON.stringify(value);
	return text.length > PIECE_LENGTH
		? chunks.write({}, new Map([["value", text]]))
		: chunks.write(value, new Map([["value", null]]));
}

async function read(chunks) {
	const { state, version } = (await chunks.read()).get("value") ?? chunks.manifest;
	return state ? { state, version } : null;
}

/** Values are zustand's `{ state, version }`. */
export function createStoreStorage(storage) {
	const slots = new Map();
	function slotOf(key) {
		if (!slots.has(key)) {
			const layout = { manifestKey: key, piecePrefix: `${key}/piece/`, parseManifest };
			slots.set(key, { chunks: new ChunkStore(storage, layout), inTurn: createQueue() });
		}
		return slots.get(key);
	}

	return {
		getItem(key) {
			const { chunks, inTurn } = slotOf(key);
			return inTurn(() => read(chunks));
		},

		/** Writes take turns, and of those that wait only the latest is made. */
		setItem(key, value) {
			const slot = slotOf(key);
			slot.latest = value;
			return slot.inTurn(() => slot.latest === value && write(slot.chunks, value));
		},
	};
}
