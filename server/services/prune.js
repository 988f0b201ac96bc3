/** Deletes rows that have expired. Any process may do it, at any time. */
import { PHOTO_IS_UNUSED } from "./media/strayPhotos.js";

const PHOTO_IS_DUE = "checked_at < now() - interval '45 days'";

const EXPIRED = [
	"DELETE FROM waiting_repeats WHERE answered_at < now() - interval '60 days'",
	"DELETE FROM rate_limits WHERE expire < date_part('epoch', now()) * 1000",
	"DELETE FROM sessions WHERE coalesce(last_sync_at, created_at) < now() - interval '1 year'",
	"DELETE FROM deleted_sessions WHERE deleted_at < now() - interval '1 year'",
	`DELETE FROM invites i USING members m WHERE (m.business_id, m.id) = (i.business_id, i.member_id)
		AND (m.status = 'removed' OR m.invite_expires_at < now())`,
	// A cursor at a version that is gone gets a snapshot, and so needs no tombstones.
	`DELETE FROM business_versions v WHERE made_at < now() - interval '7 days' AND EXISTS (
		SELECT FROM business_versions WHERE business_id = v.business_id AND version = v.version + 1)`,
	`DELETE FROM tombstones t WHERE NOT EXISTS (
		SELECT FROM business_versions WHERE business_id = t.business_id AND version < t.version)`,
	// A photo goes at the second check in a row that finds it unused, so it always gets a full grace.
	`DELETE FROM photos p WHERE ${PHOTO_IS_DUE} AND unused AND ${PHOTO_IS_UNUSED}`,
	`UPDATE photos p SET checked_at = now(), unused = ${PHOTO_IS_UNUSED} WHERE ${PHOTO_IS_DUE}`,
];

export async function pruneExpired({ pool, now }) {
	// A code lasts only minutes, so it goes by the clock that dated it, not by the database's.
	await pool.query("DELETE FROM sign_in_codes WHERE expires_at < $1", [new Date(now())]);
	for (const statement of EXPIRED) await pool.query(statement);
}
