/** Signing in with a six-digit code that is sent by email. */
import { MINUTE } from "@awning/core/base/days.js";
import { LIMITS } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { resumeMembership } from "./accounts.js";
import { sendMail } from "./mail.js";
import { hash, newId, newSignInCode, newToken } from "../secrets.js";
import { accountOf } from "./sessions.js";

const hashCode = (email, code) => hash(`${email} ${code}`);

/** Does the same for every address, so that no one learns which of them has an account. */
export async function sendSignInCode(context, email) {
	const code = newSignInCode();
	await context.pool.query(
		`INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
		ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, tries = 0`,
		[email, hashCode(email, code), new Date(context.now() + LIMITS.codeMinutes * MINUTE)],
	);
	await sendMail(context, {
		to: email,
		subject: `${code} is your Awning code`,
		paragraphs: [
			`Your Awning sign-in code is ${code}.`,
			`It works once, for ${LIMITS.codeMinutes} minutes. If you didn't ask for it, ignore this email.`,
		],
	});
}

async function spendCode({ pool, now }, email, code) {
	const tried = await pool.query(
		"UPDATE sign_in_codes SET tries = tries + 1 WHERE email = $1 AND tries < $2 AND expires_at > $3",
		[email, LIMITS.codeTries, new Date(now())],
	);
	if (tried.rowCount === 0) {
		throw new Refusal("invalid", "That code no longer works. Ask for a new one.", {
			field: "code",
		});
	}
	const spent = await pool.query("DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2", [
		email,
		hashCode(email, code),
	]);
	if (spent.rowCount === 0) {
		throw new Refusal("invalid", "That code isn't right. Check the email and try again.", {
			field: "code",
		});
	}
}

export async function signIn(context, { email, code, deviceId = newId() }) {
	await spendCode(context, email, code);
	const token = newToken();
	const { rows } = await context.pool.query(
		`WITH known AS (INSERT INTO users (id, email) VALUES ($1, $2)
			ON CONFLICT (email) DO UPDATE SET email = $2 RETURNING id)
		INSERT INTO sessions (token_hash, user_id, device_id) SELECT $3, id, $4 FROM known RETURNING user_id`,
		[newId(), email, hash(token), deviceId],
	);
	const session = { tokenHash: hash(token), userId: rows[0].user_id, email, deviceId };
	return { token, account: (await resumeMembership(context, session)) ?? accountOf(session) };
}
