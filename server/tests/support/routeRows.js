/** A row for every route: who may call it, and a request that `openFullStall` accepts. */
import { SMALL_PHOTO } from "./fullStall.js";

/**
 * `who` is "anyone", "user", "member", or the right that it needs. A request that `names` the
 * business's records is refused to strangers, and one that is `located` to staff from elsewhere.
 * A route that `hides` says "not found" to those without the right.
 */
export function routeRows({ locationId, invitedId, pageKey: key }) {
	const terms = { name: "Di", rights: { sales: true }, assignments: [{ locationId }] };
	const newBusiness = {
		name: "A",
		locationName: "B",
		ownerName: "C",
		currency: "USD",
		timeZone: "UTC",
	};
	return {
		"GET /health": { who: "anyone" },
		"GET /pages/fraunces.woff2": { who: "anyone" },
		"GET /join": { who: "anyone", query: { code: "ABCD" }, status: 302 },
		"GET /s/:key": { who: "anyone", params: { key }, query: { wide: "" } },
		// An open page's stream never ends, so customerPage.test.js has that one.
		"GET /s/:key/live": { who: "anyone", params: { key: "ended" } },
		"GET /s/:key/photos/:id": { who: "anyone", params: { key, id: "toast" } },
		"POST /auth/code": { who: "anyone", body: { email: "di@example.com" } },
		"POST /auth/verify": {
			who: "anyone",
			body: { email: "ed@example.com", code: "123456" },
			status: 400,
		},
		"POST /auth/sign-out": { who: "user" },
		"POST /auth/sign-out-others": { who: "user" },
		"DELETE /account": { who: "user" },
		"POST /businesses": { who: "user", body: newBusiness },
		"POST /invites/accept": { who: "user", body: { code: "ABCD" }, status: 400 },
		"GET /account/invites": { who: "user" },
		"POST /account/invites/:id": { who: "user", params: { id: invitedId }, status: 400 },
		"POST /sync": { who: "member", body: { commands: [] } },
		"GET /sync": { who: "member", query: { since: "" } },
		"GET /plan": { who: "member" },
		"POST /media": {
			who: "member",
			body: { id: "new", kind: "order", recordId: "unsent" },
			photo: SMALL_PHOTO,
		},
		"GET /media/:id": {
			who: "sales",
			params: { id: "proof" },
			hides: true,
			names: true,
			located: true,
		},
		"GET /history/:kind": {
			who: "sales",
			params: { kind: "order" },
			query: { locationId, from: "2020-01-01", search: "tea", limit: 5, before: "" },
		},
		"GET /history/:kind/:id": {
			who: "sales",
			params: { kind: "order", id: "order" },
			names: true,
			located: true,
		},
		"POST /invites": { who: "owner", body: terms, names: true, from: "multiStall" },
		"POST /members/:id/invite": { who: "owner", params: { id: invitedId }, names: true },
		"PUT /members/:id": { who: "owner", params: { id: invitedId }, body: terms, names: true },
		"DELETE /members/:id": { who: "owner", params: { id: invitedId }, names: true },
		"PUT /locations/:id": {
			who: "owner",
			params: { id: "third" },
			body: { name: "Park" },
			from: "multiStall",
		},
		"PUT /customer-pages/:id": {
			who: "owner",
			params: { id: locationId },
			body: { showsPage: false },
			names: true,
		},
		"POST /customer-pages/:id": { who: "owner", params: { id: locationId }, names: true },
		"POST /held-sales/accept": { who: "owner", body: { ids: ["held"] } },
		"POST /held-sales/dismiss": { who: "owner", body: { ids: ["held"] } },
		"POST /menu-scan": { who: "owner", photo: SMALL_PHOTO },
		"POST /imports/items": {
			who: "owner",
			body: {
				rows: [{ name: "Tea", price: "3", category: "", variants: [{ name: "Big", price: "4" }] }],
			},
		},
		"POST /imports/sales": {
			who: "owner",
			body: {
				locationId,
				rows: [{ date: "2025-03-01", product: "Tea", productId: "tea", qty: "2", total: "6" }],
			},
			names: true,
		},
		"POST /imports/sales/preview": {
			who: "owner",
			body: { locationId, rows: [{ date: "2025-03-01", product: "Tea", qty: "2", total: "6" }] },
			names: true,
		},
		"POST /imports/ingredients": {
			who: "owner",
			body: { locationId, rows: [{ name: "Mint", unit: "g", unitCost: "0.02", stock: "50" }] },
			names: true,
		},
		"POST /imports/recipes": {
			who: "owner",
			body: { rows: [{ product: "Tea", lines: [{ ingredient: "Cup", qty: "1" }] }] },
		},
		"DELETE /imports/sales": {
			who: "owner",
			query: { locationId, from: "2025-03-01", to: "2025-03-31" },
			names: true,
		},
		"POST /plan/receipt": { who: "owner", body: { receipt: "dev:free" } },
		"PUT /plan/writable": { who: "owner", body: { ids: [locationId] } },
	};
}

function bodyOf({ body, photo }) {
	if (!photo)
		return body === undefined
			? undefined
			: new Blob([JSON.stringify(body)], { type: "application/json" });
	const form = new FormData();
	for (const [name, value] of Object.entries(body ?? {})) form.append(name, asText(value));
	form.append("photo", new Blob([photo]), "photo.jpg");
	return form;
}

const asText = (value) =>
	typeof value === "string" ? value.toWellFormed() : `${JSON.stringify(value)}`;

/** Makes a row's request with a token, or none, and resolves to the raw `{ status, text }`. */
export async function callRoute(server, token, route, request) {
	const [method, pattern] = route.split(" ");
	const url = new URL(
		pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(asText(request.params?.[name]))),
		server.url,
	);
	for (const [name, value] of Object.entries(request.query ?? {}))
		url.searchParams.append(name, asText(value));
	const headers = token ? { authorization: `Bearer ${token}` } : {};
	const reply = await fetch(url, { method, headers, body: bodyOf(request), redirect: "manual" });
	return { status: reply.status, text: await reply.text() };
}
