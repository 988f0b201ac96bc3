/** The app's client for ordinary calls, which always speaks as whoever is signed in. */
import { createHttp } from "./http.js";

const api = createHttp();

export function pointApiAt(baseUrl, token) {
	api.defaults.baseURL = baseUrl;
	api.defaults.headers.common.Authorization = token ? `Bearer ${token}` : undefined;
}

export default api;
