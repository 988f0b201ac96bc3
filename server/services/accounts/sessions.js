/** Sessions: who a token stands for, and the member and phone that it is tied to. */
import { MINUTE } from "@awning/core/base/days.js";
import { runPrepared } from "../../db/statement.js";
import { asMilliseconds, TABLES } from "../../db/tables.js";
import { hash } from "../secrets.js";

const FIND_SESSION = `
	SELECT s.token_hash AS "tokenHash", s.user_id AS "userId", u.email, s.device_id AS "deviceId",
		s.business_id AS "businessId", s.member_id AS "memberId",
		${asMilliseconds("coalesce(s.last_sync_at, s.created_at)")}::float8 AS "lastSyncAt",
		(SELECT to_json(r) FROM (SELECT ${TABLES.business.selectList} FROM businesses
			WHERE id = s.business_id) r) AS business,
		(SELECT to_json(r) FROM (SELECT ${TABLES.member.selectList} FROM members
			WHERE business_id = s.business_id AND id = s.member_id) r) AS member
	FROM sessions s JOIN users u ON u.id = s.user_id WHERE s.token_hash = $1`;

export async function findSession({ pool }, token) {
	if (typeof token !== "string") return undefined;
	const { rows } = await runPrepared(pool, FIND_SESSION, [hash(token)]);
	return rows[0];
}

/** The id that a user last had in a business that removed them, if any. */
export async function findFormerMemberId({ pool }, { userId }, businessId) {
	const { rows } = await pool.query(
		`SELECT id FROM members WHERE business_id = $1 AND user_id = $2 AND status = 'removed'
		ORDER BY created_at DESC LIMIT 1`,
		[businessId, userId],
	);
	return rows[0]?.id;
}

/** For a token with no session: "account" or "business" if it ended when that was deleted. */
export async function findDeletion({ pool }, token = "") {
	const { rows } = await pool.query("SELECT deleted FROM deleted_sessions WHERE token_hash = $1", [
		hash(token),
	]);
	return rows[0]?.deleted;
}

/** 1 is A, 26 is Z and 27 is AA. */
export const letterOf = (number) =>
	number === 0
		? ""
		: letterOf(Math.floor((number - 1) / 26)) + String.fromCharCode(65 + ((number - 1) % 26));

/** What the app keeps about who is signed in. */
export const accountOf = (
	{ userId, email },
	place = { businessId: null, memberId: null, letter: null },
) => ({
	userId,
	email,
	...place,
});

/** Ties a session to a member and gives its phone a letter. The caller holds the business's lock. */
export async function seatSession(db, session, { businessId, memberId }) {
	await db.query("UPDATE sessions SET business_id = $1, member_id = $2 WHERE token_hash = $3", [
		businessId,
		memberId,
		session.tokenHash,
	]);
	const { rows } = await db.query(
		`INSERT INTO phones (business_id, member_id, device_id, number)
		SELECT $1::text, $2::text, $3::text, coalesce(max(number), 0) + 1 FROM phones WHERE business_id = $1
		ON CONFLICT (business_id, member_id, device_id) DO UPDATE SET number = phones.number
		RETURNING number`,
		[businessId, memberId, session.deviceId],
	);
	return accountOf(session, { businessId, memberId, letter: letterOf(rows[0].number) });
}

/** Records a complete sync, to the minute, which spares most pulls a write. */
export async function noteSync({ pool, now }, { tokenHash, lastSyncAt }) {
	if (lastSyncAt > now() - MINUTE) return;
	await pool.query("UPDATE sessions SET last_sync_at = $2 WHERE token_hash = $1", [
		tokenHash,
		new Date(now()),
	]);
}

export async function endSession({ pool, nudges }, { tokenHash }) {
	await pool.query("DELETE FROM sessions WHERE token_hash = $1", [tokenHash]);
	nudges.dismiss(tokenHash);
}

export async function endOtherSessions({ pool, nudges }, { userId, tokenHash }) {
	await pool.query("DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2", [
		userId,
		tokenHash,
	]);
	nudges.dismiss(userId, tokenHash);
}
