/** Inviting staff, and joining with an invite's code. */
import { LIMITS } from "@awning/core/base/limits.js";
import { acceptInvite, inviteMember, inviteNotOpen, reopenInvite } from "@awning/core/team/team.js";
import { findMembership } from "./accounts.js";
import { changeBusiness } from "../sync/changeBusiness.js";
import { sendMail } from "./mail.js";
import { hash, newId, newInviteCode } from "../secrets.js";
import { seatSession } from "./sessions.js";

const MEMBER_ID_LENGTH = 16;

const hashCode = (code) => hash(code.toUpperCase().replace(/[^A-Z0-9]/g, ""));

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

export function createInvite(context, session, { requestId = newId(), ...details }) {
	// A retry gets the same member, and no caller can choose another business's member's id.
	const id = hash(`${session.businessId} ${requestId}`).slice(0, MEMBER_ID_LENGTH);
	return issueInvite(context, session, id, (draft) =>
		inviteMember(draft, { id, ...details }, context.now()),
	);
}

export const renewInvite = (context, session, renewal) =>
	issueInvite(context, session, renewal.id, (draft) => reopenInvite(draft, renewal, context.now()));

export async function joinWithCode(context, session, code) {
	const { userId, email } = session;
	const { rows } = await context.pool.query(
		`SELECT business_id AS "businessId", member_id AS "memberId" FROM invites WHERE code_hash = $1`,
		[hashCode(code)],
	);
	const [invite] = rows;
	if (!invite) throw inviteNotOpen();
	return changeBusiness(context, invite, async ({ run, db }) => {
		await db.query("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [userId]);
		const membership = await findMembership(db, userId);
		const user = { userId, email, memberId: membership?.memberId };
		await run((draft) => acceptInvite(draft, invite.memberId, user, context.now()));
		return seatSession(db, session, invite);
	});
}
