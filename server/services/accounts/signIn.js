/**
 * Signing in with a six-digit code that is sent by email. A phone that has signed in before has a
 * code and an allowance of its own, so a stranger who uses up the shared ones can't lock it out.
 */
import { MINUTE } from "@awning/core/base/days.js";
import { LIMITS } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { resumeMembership } from "./accounts.js";
import { isKnownDevice, rememberDevice } from "./knownDevices.js";
import { sendMail } from "./mail.js";
import { hash, newId, newSignInCode, newToken } from "../secrets.js";
import { accountOf } from "./sessions.js";

const ANY_DEVICE = "";

const hashCode = (email, code) => hash(`${email} ${code}`);

const emailCode = (context, email, code, { t }) =>
	sendMail(context, {
		to: email,
		subject: t("mail.code.subject", { code }),
		paragraphs: [
			t("mail.code.opening", { code }),
			t("mail.code.terms", { minutes: LIMITS.codeMinutes }),
		],
	});

/** Counts a call under the `key` of its phone if that `isKnown`, and else of its IP address. */
async function admitCaller(context, { email, deviceId }, ip) {
	const isKnown = await isKnownDevice(context, { email, deviceId });
	const key = isKnown ? `${email} ${deviceId}` : ip;
	await context.spend("signInCalls", key);
	return { isKnown, key };
}

/** Does the same for every address, so that no one learns which of them has an account. */
export async function sendSignInCode(context, { email, deviceId }, ip, words) {
	const { pool, spend, now } = context;
	const { isKnown, key } = await admitCaller(context, { email, deviceId }, ip);
	const refunds = isKnown
		? [await spend("codesPerKnownDevice", key)]
		: [await spend("codesPerAddress", ip), await spend("codesPerEmail", email)];
	const code = newSignInCode();
	try {
		await emailCode(context, email, code, words);
	} catch (error) {
		await Promise.all(refunds.map((refund) => refund()));
		throw error;
	}
	// Only a code that went out replaces the last one.
	await pool.query(
		`INSERT INTO sign_in_codes (email, device_id, code_hash, expires_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (email, device_id) DO UPDATE SET code_hash = $3, expires_at = $4, tries = 0`,
		[
			email,
			isKnown ? deviceId : ANY_DEVICE,
			hashCode(email, code),
			new Date(now() + LIMITS.codeMinutes * MINUTE),
		],
	);
}

/** A phone may use its own code or the shared one, and a try counts against both. */
async function spendCode({ pool, now }, { email, code, deviceId }) {
	const tried = await pool.query(
		`UPDATE sign_in_codes SET tries = tries + 1
		WHERE email = $1 AND device_id IN ($2, $3) AND tries < $4 AND expires_at > $5 RETURNING device_id`,
		[email, deviceId, ANY_DEVICE, LIMITS.codeTries, new Date(now())],
	);
	if (tried.rowCount === 0) {
		throw new Refusal("invalid", phrase("members.codeExpired"), {
			field: "code",
		});
	}
	const spent = await pool.query(
		"DELETE FROM sign_in_codes WHERE email = $1 AND device_id = ANY($2::text[]) AND code_hash = $3",
		[email, tried.rows.map((row) => row.device_id), hashCode(email, code)],
	);
	if (spent.rowCount === 0) {
		throw new Refusal("invalid", phrase("members.codeWrong"), {
			field: "code",
		});
	}
}

export async function signIn(context, { email, code, deviceId = newId() }, ip) {
	await admitCaller(context, { email, deviceId }, ip);
	await spendCode(context, { email, code, deviceId });
	const token = newToken();
	const { rows } = await context.pool.query(
		`WITH known AS (INSERT INTO users (id, email) VALUES ($1, $2)
			ON CONFLICT (email) DO UPDATE SET email = $2 RETURNING id)
		INSERT INTO sessions (token_hash, user_id, device_id, created_at)
		SELECT $3, id, $4, $5 FROM known RETURNING user_id`,
		[newId(), email, hash(token), deviceId, new Date(context.now())],
	);
	const session = { tokenHash: hash(token), userId: rows[0].user_id, email, deviceId };
	await rememberDevice(context, session);
	return { token, account: (await resumeMembership(context, session)) ?? accountOf(session) };
}
