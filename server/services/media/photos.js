/** Stores photos, and gives each only to those who may see the record that it was uploaded for. */
import { phrase } from "@awning/core/language/messages.js";
import { PHOTO_HOLDERS, proofAuthorOf } from "@awning/core/sync/photos.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { visibleTo } from "@awning/core/sync/visibility.js";
import { Statement } from "../../db/statement.js";
import { cleanPhoto } from "./cleanPhoto.js";
import { admitPhoto } from "./strayPhotos.js";
import { loadViewer } from "../sync/viewer.js";

async function findUpload(pool, businessId, id) {
	const { rows } = await pool.query(
		`SELECT id, kind, record_id AS "recordId", member_id AS "memberId" FROM photos
		WHERE business_id = $1 AND id = $2`,
		[businessId, id],
	);
	return rows[0];
}

/** The record that a photo is for, if it exists and refers to that photo. */
async function findHolder(pool, businessId, { id, kind, recordId }) {
	const statement = new Statement(businessId);
	const { rows } = await statement.select(pool, {
		rows: statement.records(kind, [`id = ${statement.bind(recordId)}`]),
	});
	return rows.find((record) => record[PHOTO_HOLDERS[kind].key] === id);
}

const someoneElses = () => new Refusal("conflict", phrase("server.photo.taken"));

/** A repeat changes nothing: the first upload stands. */
export async function savePhoto(context, session, attachment, bytes) {
	const { pool, nudges } = context;
	const { businessId, memberId } = session;
	const { id, kind, recordId } = attachment;
	// Colleagues see a proof's id before its photo is in, and mustn't get there first with another.
	const order = kind === "order" && (await findHolder(pool, businessId, attachment));
	if (order && proofAuthorOf(order) !== memberId) throw someoneElses();

	const isUnused = await admitPhoto(pool, businessId, attachment);
	if (isUnused && session.isFormer) throw new Refusal("forbidden", phrase("server.photo.unused"));
	const { rowCount } = await pool.query(
		`INSERT INTO photos (business_id, id, member_id, kind, record_id, unused, jpeg)
		VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
		[businessId, id, memberId, kind, recordId, isUnused, await cleanPhoto(businessId, bytes)],
	);
	if (rowCount > 0) {
		nudges.send(businessId, session.tokenHash);
		return;
	}
	const first = await findUpload(pool, businessId, id);
	if (first.memberId !== memberId || first.kind !== kind || first.recordId !== recordId) {
		throw someoneElses();
	}
}

/** A JPEG's bytes. One that is hidden from the member reads the same as one that doesn't exist. */
export async function readPhoto(context, session, id) {
	const { pool } = context;
	const { businessId } = session;
	const upload = await findUpload(pool, businessId, id);
	const holder = upload && (await findHolder(pool, businessId, upload));
	if (!holder || !visibleTo(await loadViewer(context, session), upload.kind, holder)) {
		throw new Refusal("missing", phrase("server.photo.missing"));
	}
	const { rows } = await pool.query("SELECT jpeg FROM photos WHERE business_id = $1 AND id = $2", [
		businessId,
		id,
	]);
	return rows[0].jpeg;
}
