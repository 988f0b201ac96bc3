/** What someone types to sign in or to join a business. */
import { z } from "zod";
import { fault } from "../base/faults.js";
import { email, id } from "../base/fields.js";

const SIX_DIGITS = fault("members.enterSixDigits");
const INVITE_CODE = fault("members.enterInviteCode");

export const addressSchema = z.object({ email, deviceId: id.optional() });

export const signInSchema = addressSchema.extend({
	code: z
		.string(SIX_DIGITS)
		.overwrite((code) => code.replace(/\s/g, ""))
		.regex(/^\d{6}$/, SIX_DIGITS),
});

/** Takes an invite's code in any case or spacing, or the whole link that holds it. */
export const joinSchema = z.object({
	code: z
		.string(INVITE_CODE)
		.overwrite((text) => text.split("code=").pop().trim())
		.regex(/^[\w -]{1,40}$/, INVITE_CODE),
});
