/** Reads what a customer's page shows. */
import { businessDay } from "@awning/core/base/days.js";
import { LIMITS } from "@awning/core/base/limits.js";
import { Records } from "@awning/core/records/records.js";
import { spanSince } from "@awning/core/records/spans.js";
import { publicMenu, publicQueue } from "@awning/core/sync/publicView.js";
import { isPageOpen } from "@awning/core/team/customerPage.js";
import { runPrepared, Statement } from "../../db/statement.js";
import { asMilliseconds, TABLES } from "../../db/tables.js";
import { letterOf } from "../accounts/sessions.js";
import { hash } from "../secrets.js";

const FIND_PAGE = `SELECT business_id AS "businessId", id AS "locationId", page_key AS key
	FROM locations WHERE page_key = $1`;

const MENU_KINDS = ["business", "location", "product", "productPhoto", "event"];

/** Differs after any change to the menu's records, so that a sale needn't read them again. */
const MENU_VERSION = `concat_ws(' ', ${MENU_KINDS.map((kind) => {
	const { name, businessColumn } = TABLES[kind];
	return `(SELECT concat(count(*), ':', max(version)) FROM ${name} WHERE ${businessColumn} = $1::text)`;
})})`;

const PHOTOS = `(SELECT coalesce(json_agg(r), '[]') FROM
	(SELECT id, left(md5(picture), 8) AS edition FROM product_photos WHERE business_id = $1::text) r)`;

const PHONES = `(SELECT coalesce(json_agg(r), '[]') FROM
	(SELECT number, ${asMilliseconds("coalesce(last_sync_at, created_at)")} AS "syncedAt"
	FROM sessions JOIN phones USING (business_id, member_id, device_id)
	WHERE business_id = $1::text) r)`;

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** The `{ businessId, locationId, key }` that a link names, if any. */
export const findPage = async (pool, key) => (await runPrepared(pool, FIND_PAGE, [key])).rows[0];

function selectAll(pool, { businessId, locationId }, now, knownVersion) {
	const statement = new Statement(businessId);
	const here = `location_id = ${statement.bind(locationId)}::text`;
	const lately = statement.fromDay(spanSince(now).from);
	const ifChanged = (expression) =>
		`CASE WHEN ${MENU_VERSION} <> ${statement.bind(knownVersion)} THEN ${expression} END`;
	return statement.select(pool, {
		menuVersion: MENU_VERSION,
		menuRows: ifChanged(`json_build_object(
			'business', ${statement.records("business")},
			'location', ${statement.recordsById("location", [locationId])},
			'product', ${statement.records("product", ["NOT archived"])},
			'productPhoto', ${PHOTOS},
			'event', ${statement.records("event", [here])})`),
		orders: statement.records(
			"order",
			[here, lately, "status <> 'claimed'", "NOT voided"],
			`ORDER BY t.day DESC, t.sold_at DESC LIMIT ${LIMITS.pageNumbers}`,
		),
		tills: `(SELECT coalesce(json_agg(r), '[]') FROM
			(SELECT DISTINCT rtrim(number, '0123456789') AS letter, rung_day AS day
			FROM orders WHERE business_id = $1::text AND ${here} AND ${lately}) r)`,
		phones: PHONES,
	});
}

/** The phones that have sold here today speak for the stall, and a laptop at home doesn't. */
function lastHeard({ phones, tills, orders }, location, today) {
	const soldHere = ({ number }) =>
		tills.some(({ letter, day }) => day === today && letter === letterOf(number));
	const atTheStall = phones.some(soldHere) ? phones.filter(soldHere) : phones;
	return Math.max(
		location.createdAt,
		...atTheStall.map(({ syncedAt }) => syncedAt),
		...orders.map(({ statusAt }) => statusAt),
	);
}

const recordsOf = (rows) =>
	new Records(Object.fromEntries(MENU_KINDS.map((kind) => [kind, byId(rows[kind])])));

/** The `menu`, the edition of each of its `photos` by id, and an `edition` of the two together. */
function editionOf(records, place) {
	const menu = publicMenu(records, place);
	const photos = new Map(
		menu.shelves
			.flatMap(({ products }) => products.flatMap(({ photoId }) => photoId ?? []))
			.map((id) => [id, records.get("productPhoto", id).edition]),
	);
	return { menu, photos, edition: hash(JSON.stringify([menu, ...photos])).slice(0, 8) };
}

/**
 * In one query, a reading whose `view` is what the page shows, or null if the link has ended.
 * What hasn't changed is taken from the `last` reading.
 */
export async function readPage(pool, page, now, last) {
	const { locationId, key } = page;
	const { menuVersion, menuRows, ...live } = await selectAll(
		pool,
		page,
		now,
		last?.menuVersion ?? "",
	);
	const records = menuRows ? recordsOf(menuRows) : last.records;
	const location = records.get("location", locationId);
	if (!isPageOpen(location) || location.pageKey !== key) return null;

	const day = businessDay(now, records.business);
	const isSameMenu = !menuRows && day === last.day;
	const queue = publicQueue(records.with({ order: byId(live.orders) }), locationId, {
		now,
		heardAt: lastHeard(live, location, day),
	});
	const view = { ...(isSameMenu ? last.view : editionOf(records, { locationId, day })), queue };
	return { menuVersion, records, day, view };
}

/** A product's photo as JPEG, if it still has one. */
export async function readPagePhoto(pool, { businessId }, photoId) {
	const statement = new Statement(businessId);
	const { photos } = await statement.select(pool, {
		photos: statement.recordsById("productPhoto", [photoId]),
	});
	return photos[0] && Buffer.from(photos[0].picture, "base64");
}
