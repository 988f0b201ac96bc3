/** The number by which a phone and its server tell whether they speak the same commands. */
import { Refusal } from "../base/refusal.js";
import { phrase } from "../language/messages.js";

/** Rises only when a release changes the commands. 1.0.0 sends no number, and counts as 1. */
export const PROTOCOL = 2;

export const PROTOCOL_HEADER = "Awning-Protocol";

export const serverBehind = () => new Refusal("serverBehind", phrase("sync.serverBehind"));
