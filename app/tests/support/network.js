/** The phone's XMLHttpRequest, answered from a stall in memory. Nothing leaves the process. */
import { gunzipSync } from "node:zlib";
import { matchesFilter } from "@awning/core/sync/history.js";
import { PROTOCOL } from "@awning/core/sync/protocol.js";

export const API_URL = "https://awning.test";

/**
 * `answers` maps "METHOD /path" to a reply, or to a function that gives one or drops the call.
 * A `refusal`, as `{ status, error }`, answers every call.
 */
export const network = { isDown: false, refusal: null, requests: [], answers: {}, server: null };

export const requestsTo = (call) => network.requests.filter((request) => request.call === call);

function answer(request) {
	const { server, answers, refusal } = network;
	if (refusal) return { protocol: PROTOCOL, error: refusal.error };
	const [, area, kind, id] = request.call.split("/");
	if (area === "history") {
		const records = server.records();
		if (id) return { record: records.get(kind, id) };
		const matches = records.all(kind).filter((record) => matchesFilter(record, request.params));
		return { records: matches, next: null };
	}
	if (request.call === "GET /sync") return server.http.get("/sync", request);
	if (request.call === "POST /sync") return server.http.post("/sync", request.body);
	const reply = answers[request.call];
	if (!reply) console.error(`Nothing answers ${request.call}.`);
	return typeof reply === "function" ? reply(request) : reply;
}

globalThis.XMLHttpRequest = class {
	headers = {};
	onloadend = null;

	open(method, url) {
		if (!url.startsWith(`${API_URL}/`)) console.error(`The app called ${url}.`);
		const { pathname, searchParams } = new URL(url);
		this.target = { call: `${method} ${pathname}`, params: Object.fromEntries(searchParams) };
	}

	setRequestHeader(name, value) {
		this.headers[name] = value;
	}

	async send(data) {
		const isGzip = this.headers["Content-Type"] === "application/gzip";
		const sent = isGzip ? gunzipSync(new Uint8Array(data)).toString() : data;
		const body = typeof sent === "string" ? JSON.parse(sent) : sent;
		const request = { ...this.target, headers: this.headers, body };
		network.requests.push(request);
		const reply = await (network.isDown ? null : answer(request));
		if (!reply) return this.onerror();
		Object.assign(this, {
			status: network.refusal?.status ?? 200,
			responseText: JSON.stringify(reply),
		});
		return this.onloadend();
	}
};
