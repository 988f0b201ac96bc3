/** Sending email. A mailer is anything with `send({ to, subject, text })`. */
import { createTransport } from "nodemailer";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";

// Under the app's own timeout, so that the user hears why a code didn't come.
const TIMEOUT = 10_000;

export function createSmtpMailer({ url, from }) {
	const transport = createTransport(
		{ url, connectionTimeout: TIMEOUT, greetingTimeout: TIMEOUT, socketTimeout: TIMEOUT },
		{ from },
	);
	return { send: (message) => transport.sendMail(message) };
}

export async function sendMail({ mailer, logger }, { to, subject, paragraphs }) {
	try {
		await mailer.send({ to, subject, text: `${paragraphs.join("\n\n")}\n` });
	} catch ({ code, command, responseCode, message }) {
		// Once connected, a mail server's own words may repeat the address.
		const reason = command === "CONN" ? message : undefined;
		logger.error({ code, command, responseCode, reason }, "email could not be sent");
		throw new Refusal("busy", phrase("mail.notSent"));
	}
}
