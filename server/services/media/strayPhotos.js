/** Photos that no record uses. One may arrive before its record, so a business may keep a few. */
import { LIMITS } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";

// Scalar subqueries, so that each record is looked up by its key and no history is scanned.
export const PHOTO_IS_UNUSED = `NOT coalesce(
	(SELECT proof_photo_id = p.id FROM orders
		WHERE p.kind = 'order' AND id = p.record_id AND business_id = p.business_id),
	(SELECT receipt_photo_id = p.id FROM expenses
		WHERE p.kind = 'expense' AND id = p.record_id AND business_id = p.business_id),
	false) AND (SELECT true FROM held_sales
		WHERE business_id = p.business_id AND strpos(commands::text, p.id) > 0
			AND strpos(commands::text, p.record_id) > 0 LIMIT 1) IS NULL`;

/** Resolves to whether no record uses an upload yet, and refuses one too many of those. */
export async function admitPhoto(pool, businessId, { id, kind, recordId }) {
	const stray = await pool.query(
		`SELECT FROM (VALUES ($1::text, $2::text, $3::text, $4::text)) p (business_id, id, kind, record_id)
		WHERE ${PHOTO_IS_UNUSED}`,
		[businessId, id, kind, recordId],
	);
	if (stray.rowCount === 0) return false;
	const others = await pool.query(
		`SELECT FROM photos p WHERE business_id = $1 AND id <> $2 AND unused AND ${PHOTO_IS_UNUSED}`,
		[businessId, id],
	);
	if (others.rowCount >= LIMITS.strayPhotos) {
		throw new Refusal("limit", phrase("limits.strayPhotos", { count: LIMITS.strayPhotos }));
	}
	return true;
}
