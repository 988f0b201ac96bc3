/** Inviting staff, and joining with an invite's code. */
import { LIMITS } from "@awning/core/base/limits.js";
import { acceptInvite, inviteMember, inviteNotOpen, reopenInvite } from "@awning/core/team/team.js";
import { findMembership } from "./accounts.js";
import { changeBusiness } from "../sync/changeBusiness.js";
import { sendMail } from "./mail.js";
import { hash, newId, newInviteCode } from "../secrets.js";
import { seatSession } from "./sessions.js";

const MEMBER_ID_LENGTH = 16;
const INVITES_SHOWN = 10;

const hashCode = (code) => hash(code.toUpperCase().replace(/[^A-Z0-9]/g, ""));

function emailInvite(context, { business }, { member, code, link }, { t }) {
	return sendMail(context, {
		to: member.email,
		subject: t("mail.invite.subject", { business: business.name }),
		paragraphs: [
			t("mail.invite.opening", { business: business.name }),
			t("mail.invite.link", { link }),
			t("mail.invite.code", { email: member.email, code }),
			t("mail.invite.terms", { days: LIMITS.inviteDays }),
		],
	});
}

/** Gives an invited member a new code, which replaces any they had, once the rule `open` has run. */
async function issueInvite(context, session, memberId, open, words) {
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
		(await emailInvite(context, session, invite, words).then(
			() => true,
			() => false,
		));
	return { ...invite, emailed };
}

export function createInvite(context, session, { requestId = newId(), ...details }, words) {
	// A retry gets the same member, and no caller can choose another business's member's id.
	const id = hash(`${session.businessId} ${requestId}`).slice(0, MEMBER_ID_LENGTH);
	const open = (draft) => inviteMember(draft, { id, ...details }, context.now());
	return issueInvite(context, session, id, open, words);
}

export function renewInvite(context, session, renewal, words) {
	const reopen = (draft) => reopenInvite(draft, renewal, context.now());
	return issueInvite(context, session, renewal.id, reopen, words);
}

async function openInvitesTo(context, email) {
	const { rows } = await context.pool.query(
		`SELECT business_id AS "businessId", members.id AS "memberId", businesses.name AS "businessName"
		FROM members JOIN businesses ON businesses.id = business_id
		WHERE members.email = $1 AND status = 'invited' AND invite_expires_at > $2
		ORDER BY invite_expires_at DESC LIMIT $3`,
		[email, new Date(context.now()), INVITES_SHOWN],
	);
	return rows;
}

/** Signing in proved the address, which is all that an emailed code proves. */
export async function listOwnInvites(context, { email }) {
	const invites = await openInvitesTo(context, email);
	return invites.map(({ memberId, businessName }) => ({ id: memberId, businessName }));
}

export async function joinOwnInvite(context, session, id) {
	const invites = await openInvitesTo(context, session.email);
	return join(
		context,
		session,
		invites.find(({ memberId }) => memberId === id) ?? seatOf(session, id),
	);
}

/** The same user again, after a lost reply. */
const seatOf = ({ businessId, memberId }, id) =>
	memberId === id ? { businessId, memberId } : null;

export async function joinWithCode(context, session, code) {
	const { rows } = await context.pool.query(
		`SELECT business_id AS "businessId", member_id AS "memberId" FROM invites WHERE code_hash = $1`,
		[hashCode(code)],
	);
	return join(context, session, rows[0]);
}

function join(context, session, invite) {
	const { userId, email } = session;
	if (!invite) throw inviteNotOpen();
	return changeBusiness(context, invite, async ({ run, db }) => {
		await db.query("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [userId]);
		const membership = await findMembership(db, userId);
		const user = { userId, email, memberId: membership?.memberId };
		await run((draft) => acceptInvite(draft, invite.memberId, user, context.now()));
		return seatSession(db, session, invite);
	});
}
