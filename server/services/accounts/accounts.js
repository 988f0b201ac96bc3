/** A user's place in a business: starting one, coming back to it and leaving for good. */
import { phrase } from "@awning/core/language/messages.js";
import { foundBusiness } from "@awning/core/team/business.js";
import { isOwner } from "@awning/core/team/rights.js";
import { removeMember } from "@awning/core/team/team.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { heldFor } from "@awning/core/sync/heldSummaries.js";
import { changeBusiness } from "../sync/changeBusiness.js";
import { newId } from "../secrets.js";
import { seatSession } from "./sessions.js";

const DEPARTED = new Refusal("forbidden", phrase("members.departed"));

/** The `{ businessId, memberId }` of a user. Each is active in one business at most. */
export async function findMembership(db, userId) {
	const { rows } = await db.query(
		`SELECT business_id AS "businessId", id AS "memberId" FROM members
		WHERE user_id = $1 AND status = 'active'`,
		[userId],
	);
	return rows[0];
}

/** Seats a session in its user's business and returns the account, or null when there is none. */
export async function resumeMembership(context, session) {
	const membership = await findMembership(context.pool, session.userId);
	if (!membership) return null;
	return changeBusiness(context, membership, ({ db }) => seatSession(db, session, membership));
}

/** A user who has a business gets that one back, so a retry after a lost reply makes no second. */
export async function createBusiness(context, session, details) {
	const existing = await resumeMembership(context, session);
	if (existing) return existing;
	const user = { id: session.userId, email: session.email };
	const records = foundBusiness(details, {
		user,
		plan: context.startingPlan,
		now: context.now(),
		newId,
	});
	await changeBusiness(context, { businessId: records.business.id }, async ({ run, db }) => {
		await db.query("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [user.id]);
		if (await findMembership(db, user.id)) return;
		await run((draft) =>
			Object.entries(records).forEach(([kind, record]) => draft.put(kind, record)),
		);
	});
	return resumeMembership(context, session);
}

/** The business keeps a former member's sales, but nothing that says who they were. */
async function forgetMember({ run, db }, { businessId, id }, { now, name }) {
	await run((draft) => {
		removeMember(draft, id, now);
		const anonymous = { userId: null, email: null, name };
		draft.put("member", { ...draft.need("member", id), ...anonymous });
		for (const held of draft.all("heldSale")) {
			if (held.memberId === id) draft.put("heldSale", { ...held, ...heldFor(DEPARTED.phrase) });
		}
	});
	// The only member whom a command's refusal may name is its sender.
	await db.query(
		"UPDATE command_results SET error = $3 WHERE business_id = $1 AND member_id = $2",
		[businessId, id, DEPARTED.toReply()],
	);
}

/** Ends the sessions whose `column` holds `id`, and notes what each of their phones should erase. */
const endAsDeleted = (db, userId, column, id) =>
	db.query(
		`WITH ended AS (DELETE FROM sessions WHERE ${column} = $2 RETURNING token_hash, user_id)
		INSERT INTO deleted_sessions (token_hash, deleted)
		SELECT token_hash, CASE WHEN user_id = $1 THEN 'account' ELSE 'business' END FROM ended`,
		[userId, id],
	);

async function eraseUser(db, { userId, email }) {
	await endAsDeleted(db, userId, "user_id", userId);
	await db.query("DELETE FROM sign_in_codes WHERE email = $1", [email]);
	await db.query("DELETE FROM users WHERE id = $1", [userId]);
}

async function eraseBusiness(db, { businessId, userId }) {
	await endAsDeleted(db, userId, "business_id", businessId);
	await db.query("DELETE FROM businesses WHERE id = $1", [businessId]);
}

/** Deletes a user. An owner's business goes too, with all of its records and photos. */
export async function deleteAccount(context, session, { t }) {
	const { userId } = session;
	const { rows: memberships } = await context.pool.query(
		`SELECT business_id AS "businessId", user_id AS "userId", id, role, status FROM members
		WHERE user_id = $1 ORDER BY status = 'active'`,
		[userId],
	);
	for (const member of memberships) {
		await changeBusiness(context, member, async (change) => {
			if (isOwner(member)) await eraseBusiness(change.db, member);
			else
				await forgetMember(change, member, { now: context.now(), name: t("common.formerStaff") });
			// In the same step, or another phone of theirs could hear "removed" and erase nothing.
			if (member.status === "active") await endAsDeleted(change.db, userId, "user_id", userId);
		});
		context.nudges.dismiss(isOwner(member) ? member.businessId : member.id);
	}
	await eraseUser(context.pool, session);
}
