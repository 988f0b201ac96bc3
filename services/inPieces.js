/**
 * Storage for values of any size, such as thirty long carts. A long value goes in pieces under new
 * keys, and then its own key flips to name them, so a kill leaves the old value or the new.
 */
import { cutIntoPieces } from "./sync/chunks.js";

const MARK = "pieces:";

const piecesNamedBy = (stored) =>
	stored?.startsWith(MARK) ? JSON.parse(stored.slice(MARK.length)) : [];

export function inPieces(storage) {
	/** By key: the `pieces` that are stored, the write under way, and the `latest` value behind it. */
	const slots = new Map();
	const slotOf = (key) => slots.get(key) ?? slots.set(key, { pieces: [] }).get(key);

	/** It looks for them, as a kill or a full phone may have left some that nothing names. */
	async function removeOtherPieces(key, kept) {
		const keys = await storage.getAllKeys();
		const stale = keys.filter(
			(other) => other.startsWith(`${key}/piece/`) && !kept.includes(other),
		);
		if (stale.length > 0) await storage.multiRemove(stale);
	}

	async function write(key, value, slot) {
		const texts = cutIntoPieces(value);
		if (texts.length <= 1 && slot.pieces.length === 0) return storage.setItem(key, value);
		const side = slot.pieces[0] === `${key}/piece/a0` ? "b" : "a";
		const pieces = texts.length > 1 ? texts.map((_, index) => `${key}/piece/${side}${index}`) : [];
		try {
			if (pieces.length > 0)
				await storage.multiSet(pieces.map((name, index) => [name, texts[index]]));
			await storage.setItem(key, pieces.length > 0 ? MARK + JSON.stringify(pieces) : value);
			slot.pieces = pieces;
		} finally {
			await removeOtherPieces(key, slot.pieces);
		}
	}

	return {
		async getItem(key) {
			const slot = slotOf(key);
			await slot.writing?.catch(() => {});
			const stored = await storage.getItem(key);
			slot.pieces = piecesNamedBy(stored);
			if (slot.pieces.length === 0) return stored;
			const texts = new Map(await storage.multiGet(slot.pieces));
			return slot.pieces.map((name) => texts.get(name)).join("");
		},

		/** Writes take turns, and of those that wait only the latest is made. */
		setItem(key, value) {
			const slot = slotOf(key);
			slot.latest = value;
			const turn = async () => slot.latest === value && write(key, value, slot);
			return (slot.writing = slot.writing?.then(turn, turn) ?? turn());
		},
	};
}
