/** Inviting staff, and joining with an invite's code. */
import { LIMITS } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { fitToPlan, inviteMember, isExpired, reopenInvite } from "@awning/core/team/team.js";
import { findMembership } from "./accounts.js";
import { changeBusiness } from "../sync/changeBusiness.js";
import { sendMail } from "./mail.js";
import { hash, newId, newInviteCode } from "../secrets.js";
import { seatSession } from "./sessions.js";

const hashCode = (code) => hash(code.toUpperCase().replace(/[^A-Z0-9]/g, ""));
const refuseCode = (message) => new Refusal("invalid", message, { field: "code" });
const NOT_OPEN = "That invite isn't open. Check the code, or ask the owner for a new one.";

function emailInvite(context, { business }, { member, code, link }) {
	return sendMail(context, {
		to: member.email,
		subject: `Join ${business.name} on Awning`,
		paragraphs: [
			`You're invited to work with ${business.name} on Awning.`,
			`With the Awning app on your phone, open this link:\n${link}`,
			`Or sign in to the app as ${member.email} and enter this code: ${code}`,
			`The invite works once, for ${LIMITS.inviteDays} days, and only for this address.`,
		],
	});
}

/** Gives an invited member a new code, which replaces any they had, once the rule `open` has run. */
async function issueInvite(context, session, memberId, open) {
	const code = newInviteCode().match(/.{4}/g).join("-");
	const member = await changeBusiness(context, session, async ({ run, db }) => {
		const invited = await run((draft) => {
			open(draft);
			return draft.need("member", memberId);
		});
		await db.query(
			`INSERT INTO invites (business_id, member_id, code_hash) VALUES ($1, $2, $3)
			ON CONFLICT (business_id, member_id) DO UPDATE SET code_hash = $3`,
			[session.businessId, memberId, hashCode(code)],
		);
		return invited;
	});
	const invite = { member, code, link: `${context.publicUrl}/join?code=${code}` };
	// The invite stands even if the email fails: the owner is told, and can hand the code over.
	const emailed =
		Boolean(member.email) &&
		(await emailInvite(context, session, invite).then(
			() => true,
			() => false,
		));
	return { ...invite, emailed };
}

export function createInvite(context, session, details) {
	const id = newId();
	return issueInvite(context, session, id, (draft) =>
		inviteMember(draft, { id, ...details }, context.now()),
	);
}

export const renewInvite = (context, session, renewal) =>
	issueInvite(context, session, renewal.id, (draft) => reopenInvite(draft, renewal, context.now()));

export async function acceptInvite(context, session, code) {
	const { userId, email } = session;
	const { rows } = await context.pool.query(
		`SELECT business_id AS "businessId", member_id AS "memberId" FROM invites WHERE code_hash = $1`,
		[hashCode(code)],
	);
	const [invite] = rows;
	if (!invite) throw refuseCode(NOT_OPEN);
	return changeBusiness(context, invite, async ({ run, db }) => {
		await db.query("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [userId]);
		const membership = await findMembership(db, userId);
		await run((draft) => {
			const member = draft.need("member", invite.memberId);
			// The same user again, after a lost reply.
			if (membership?.memberId === member.id) return;
			if (member.status !== "invited" || isExpired(member, context.now()))
				throw refuseCode(NOT_OPEN);
			if (member.email && member.email !== email) {
				throw refuseCode("This invite was sent to another address. Sign in with that one.");
			}
			if (membership) throw refuseCode("This account already belongs to a business.");
			draft.put("member", { ...member, userId, email, status: "active", inviteExpiresAt: null });
			fitToPlan(draft, context.now());
		});
		return seatSession(db, session, invite);
	});
}
