/** An HTTP client for our server. Every failure is thrown as a `Refusal` that a screen can show. */
import { create } from "axios";
import { Refusal } from "@awning/core/base/refusal.js";
import { PROTOCOL, PROTOCOL_HEADER } from "@awning/core/sync/protocol.js";

const TIMEOUT = 15_000;

export const unreachable = () =>
	new Refusal("unreachable", "Can't reach the server. Check your connection and try again.");

// Android reports a call that ran out of time as any other network error.
const isOverdue = (config) => performance.now() - config?.sentAt >= config?.timeout;

function explain({ code: cause, config, response }) {
	if (cause === "ECONNABORTED" || (!response && isOverdue(config)))
		return new Refusal("timeout", "The server took too long to answer. Try again.");
	// An answer that isn't in our form came from something in between, such as a Wi-Fi login page.
	if (!response?.data?.error?.code) return unreachable();
	const { code, message, ...details } = response.data.error;
	return new Refusal(code, message, { ...details, status: response.status });
}

export const isUnauthorized = (error) => error.details?.status === 401;

/** Calls resolve to the reply's body. */
export function createHttp({ baseUrl, token, timeout = TIMEOUT } = {}) {
	const http = create({
		baseURL: baseUrl,
		timeout,
		maxRedirects: 0,
		headers: { [PROTOCOL_HEADER]: PROTOCOL, ...(token && { Authorization: `Bearer ${token}` }) },
	});
	http.interceptors.request.use((config) => ({ ...config, sentAt: performance.now() }));
	http.interceptors.response.use(
		(response) => response.data,
		(error) => Promise.reject(explain(error)),
	);
	return http;
}
