/** An HTTP client for our server. Every failure is thrown as a `Refusal` that a screen can show. */
import { create } from "axios";
import { gzipSync, strToU8 } from "fflate";
import { Refusal, refusalFrom } from "@awning/core/base/refusal.js";
import { PROTOCOL, PROTOCOL_HEADER, serverBehind } from "@awning/core/sync/protocol.js";
import { currentWords, phrase } from "@awning/core/language/messages.js";

export const TIMEOUT = 15_000;
// A few sales go quickly enough as they are.
const WORTH_COMPRESSING = 4096;

export const unreachable = () => new Refusal("unreachable", phrase("server.unreachable"));

// Android reports a call that ran out of time as any other network error.
const isOverdue = (config) => performance.now() - config?.sentAt >= config?.timeout;

function explain({ code: cause, config, response }) {
	if (cause === "ECONNABORTED" || (!response && isOverdue(config)))
		return new Refusal("timeout", phrase("server.timeout"));
	// An answer that isn't in our form came from something in between, such as a Wi-Fi login page.
	const { error, protocol } = response?.data ?? {};
	if (!error?.code) return unreachable();
	// A gateway's refusal may look like ours, but it has no protocol number. Nor has a 1.0.0 server's.
	if (!protocol && response.status < 500) return "field" in error ? serverBehind() : unreachable();
	return refusalFrom({ ...error, status: response.status });
}

export const isUnauthorized = (error) => error.details?.status === 401;

/** Options that send a call's JSON gzipped. Android would strip a `Content-Encoding` header. */
export const COMPRESSED = {
	transformRequest(body, headers) {
		const text = JSON.stringify(body);
		const isLong = text.length > WORTH_COMPRESSING;
		headers.setContentType(isLong ? "application/gzip" : "application/json");
		return isLong ? gzipSync(strToU8(text)).buffer : text;
	},
};

/** Calls resolve to the reply's body, once `onAnswer` has seen the call. */
export function createHttp({ baseUrl, token, timeout = TIMEOUT, onAnswer } = {}) {
	const http = create({
		baseURL: baseUrl,
		timeout,
		maxRedirects: 0,
		headers: { [PROTOCOL_HEADER]: PROTOCOL, ...(token && { Authorization: `Bearer ${token}` }) },
	});
	http.interceptors.request.use((config) => ({
		...config,
		// The language of any email that the call sends.
		headers: config.headers.set("Accept-Language", currentWords().language),
		body: config.data,
		sentAt: performance.now(),
	}));
	http.interceptors.response.use(
		async ({ config, data }) => {
			await onAnswer?.(config);
			return data;
		},
		(error) => Promise.reject(explain(error)),
	);
	return http;
}
