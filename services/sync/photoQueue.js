/**
 * One account's photos on their way to the server. Each is "taken" until a command attaches it to
 * a record, then "waiting" until it is uploaded, or "refused" until that is dismissed.
 */
import { createStore } from "zustand/vanilla";
import { DAY } from "@awning/core/base/days.js";
import { phrase } from "@awning/core/language/messages.js";
import { attachmentsOf } from "@awning/core/sync/photos.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { pack, readValues } from "../stored/values.js";
import { accountPrefix } from "./accountPrefix.js";

const UPLOAD_TIMEOUT = 90_000;
// A parked cart may hold a photo from one weekend's market to the next.
const UNATTACHED_LIFE = 8 * DAY;
const REFUSED_FOR_GOOD = ["invalid", "forbidden", "conflict", "tooLarge", "limit"];

const fileOf = (id) => `${id}.jpg`;

/** Erases the file of each photo, attached or not, that is stored under one of these keys. */
export async function erasePhotoFiles(files, keys) {
	const ids = keys.flatMap((key) => key.match(/\/photo\/([^/]+)$/)?.[1] ?? []);
	await Promise.all(ids.map((id) => files.remove(fileOf(id))));
}

/** `mustYield()` is true while something more urgent than a photo needs the connection. */
export async function openPhotoQueue({ storage, files, http, account, newId, now, mustYield }) {
	const keyOf = (id) => `${accountPrefix(account)}photo/${id}`;
	const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyOf("")));
	const stored = (await readValues(storage, "photo", keys)).flatMap(
		({ value }) => value?.photo ?? [],
	);
	const photos = new Map(
		stored.sort((a, b) => a.takenAt - b.takenAt).map((photo) => [photo.id, photo]),
	);
	const having = (status) => [...photos.values()].filter((photo) => photo.status === status);
	const snapshot = () => ({ waiting: having("waiting"), refused: having("refused") });
	const state = createStore(snapshot);
	const unsaved = new Set();
	let flushing = null;
	let isClosed = false;

	const write = (photo) => storage.setItem(keyOf(photo.id), pack("photo", { photo }));

	// On a full phone the change holds in memory, and each later change tries to store it again.
	async function update(changed) {
		for (const photo of changed) {
			photos.set(photo.id, photo);
			unsaved.add(photo.id);
		}
		if (changed.length > 0) state.setState(snapshot());
		const ids = [...unsaved].filter((id) => photos.has(id));
		unsaved.clear();
		await Promise.all(ids.map((id) => write(photos.get(id)).catch(() => unsaved.add(id))));
	}

	// An entry is written before its file and erased after it, so no file is ever left unlisted.
	async function forget(id) {
		if (!photos.has(id)) return;
		await update([{ id, status: "spent" }]);
		await files.remove(fileOf(id));
		photos.delete(id);
		await storage.removeItem(keyOf(id));
	}

	async function upload({ id, kind, recordId }) {
		const uri = await files.uriOf(fileOf(id));
		if (!uri) throw new Refusal("invalid", phrase("device.photo.gone"));
		const form = new FormData();
		for (const [name, value] of Object.entries({ id, kind, recordId })) form.append(name, value);
		form.append("photo", await files.formPart(uri, fileOf(id)));
		const reply = await http.postForm("/media", form, { timeout: UPLOAD_TIMEOUT });
		// A Wi-Fi login page answers anything with success.
		if (!reply?.path) throw new Refusal("unreachable", phrase("device.photo.notReceived"));
	}

	async function uploadAll() {
		// A Map's iterator also meets the photos that are added along the way.
		for (const photo of photos.values()) {
			if (isClosed || mustYield()) return;
			if (photo.status !== "waiting") continue;
			try {
				await upload(photo);
				await forget(photo.id);
			} catch (error) {
				if (REFUSED_FOR_GOOD.includes(error.code)) {
					const { message: reason, phrase: reasonPhrase } = error.toReply();
					await update([{ ...photo, status: "refused", reason, reasonPhrase }]);
				} else if (error instanceof Refusal && error.code !== "server") {
					// To the back, in case it is only this photo that can't get through.
					photos.delete(photo.id);
					photos.set(photo.id, photo);
					return;
				}
			}
		}
	}

	return {
		state,

		/** Keeps the picture at `uri`, and resolves to its new id. */
		async add(uri) {
			const photo = { id: newId(), takenAt: now(), status: "taken" };
			try {
				await write(photo);
				photos.set(photo.id, photo);
				await files.keep(uri, fileOf(photo.id));
			} catch {
				throw new Refusal("storage", phrase("device.photo.notSaved"));
			}
			return photo.id;
		},

		/** Queues each taken photo that one of these commands puts on a record. */
		attach: (commands) =>
			update(
				attachmentsOf(commands)
					.filter(({ id }) => photos.get(id)?.status === "taken")
					.map((attachment) => ({
						...photos.get(attachment.id),
						...attachment,
						status: "waiting",
					})),
			),

		/** Erases what was taken long ago and never attached, and whatever a restart left half erased. */
		async sweep() {
			const stale = having("taken").filter(({ takenAt }) => now() - takenAt > UNATTACHED_LIFE);
			await Promise.all([...stale, ...having("spent")].map(({ id }) => forget(id)));
		},

		/** Uploads what is waiting, one at a time. What fails for now stays for the next call. */
		flush: () => (flushing ??= uploadAll().finally(() => (flushing = null))),

		/** Where the photo is on this phone, or null. */
		uriOf: async (id) => (photos.has(id) ? files.uriOf(fileOf(id)) : null),

		dismiss: (ids) => Promise.all(ids.map(forget)),

		/** Stops uploading. The photos stay for their author's return. */
		close() {
			isClosed = true;
		},
	};
}
