/** The app's client for ordinary calls, which always speaks as whoever is signed in. */
import { createHttp } from "./http.js";

let watcher = null;

const api = createHttp({ onAnswer: (call) => watcher?.(call) });

export function pointApiAt(baseUrl, token) {
	api.defaults.baseURL = baseUrl;
	api.defaults.headers.common.Authorization = token ? `Bearer ${token}` : undefined;
}

/** Each call that succeeds waits for `watch({ method, url, body })`. */
export function watchCalls(watch) {
	watcher = watch;
}

export default api;
