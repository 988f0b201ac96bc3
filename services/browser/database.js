/**
 * The IndexedDB store that holds all that a browser keeps. Only the last tab to claim it can write,
 * so a tab that was asleep when it lost its lock can't overwrite another's sales.
 */
import { promisifyRequest, set } from "idb-keyval";
import { newId } from "../device/ids.js";

const DATABASE = "awning";
const STORE = "values";
const WRITER_KEY = "awning.v1.writer";

let connection = null;
let claim = null;

async function connect() {
	const request = indexedDB.open(DATABASE);
	request.onupgradeneeded = () => request.result.createObjectStore(STORE);
	const database = await promisifyRequest(request);
	// Safari closes the connection of a tab that has been out of sight.
	database.onclose = () => (connection = null);
	return database;
}

async function openStore(mode) {
	try {
		const database = await (connection ??= connect());
		// By default a write counts as done before it is on disk, and a flat battery would lose it.
		return database.transaction(STORE, mode, { durability: "strict" }).objectStore(STORE);
	} catch (error) {
		connection = null;
		throw error;
	}
}

const asAnyTab = async (mode, run) => run(await openStore(mode));

/** The store, in the form that idb-keyval's functions take. */
export async function database(mode, run) {
	const store = await openStore(mode);
	if (mode === "readwrite") {
		store.get(WRITER_KEY).onsuccess = ({ target }) => {
			if (claim && target.result === claim.id) return;
			store.transaction.abort();
			claim?.onLost();
		};
	}
	return run(store);
}

/** Resolves once other tabs' writes have ended. A write after another tab's claim calls `onLost`. */
export function claimDatabase(onLost) {
	claim = { id: newId(), onLost };
	return set(WRITER_KEY, claim.id, asAnyTab);
}
