/** Random ids, codes and tokens, and the hash under which the secret ones are stored. */
import { createHash, randomBytes } from "node:crypto";
import { customAlphabet } from "nanoid";

const DIGITS = "0123456789";
const LETTERS = "abcdefghijklmnopqrstuvwxyz";

export const hash = (text) => createHash("sha256").update(text).digest("base64url");

export const newId = customAlphabet(DIGITS + LETTERS + LETTERS.toUpperCase(), 16);
export const newToken = () => randomBytes(32).toString("base64url");
export const newSignInCode = customAlphabet(DIGITS, 6);

/** Short, as it goes in a QR code that is the size of a thumb. */
export const newPageKey = customAlphabet("23456789abcdefghjkmnpqrstuvwxyz", 12);

/** Twelve characters, none that looks like another, to be read aloud across a stall. */
export const newInviteCode = customAlphabet("23456789ABCDEFGHJKMNPQRSTUVWXYZ", 12);
