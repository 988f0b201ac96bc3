/** What a schema finds wrong. zod carries only text, so a phrase goes through it as JSON. */
import { phrase, say } from "../language/messages.js";

export const asFault = (reason) => JSON.stringify(reason);

/** A schema's message. */
export const fault = (...message) => asFault(phrase(...message));

/** The phrase in an issue. zod words it where only a faulty program could have been at fault. */
export const phraseOf = ({ message }) =>
	message.startsWith("{") ? JSON.parse(message) : phrase("base.malformed", { detail: message });

/** What a failed `safeParse` found first, in words. Nothing if it didn't fail. */
export const firstFault = (error) => error && say(phraseOf(error.issues[0]));
