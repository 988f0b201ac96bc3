/** The owner's calls that aren't commands. Their phone notes each one, so a restore can't hide it. */
import { z } from "zod";
import * as field from "../base/fields.js";
import { phrase } from "../language/messages.js";
import { removeMember, saveLocation, updateMember } from "../team/team.js";

export const NOTE_COMMAND = "call.note";
export const SIGN_OUT_OTHERS = "POST /auth/sign-out-others";
const REMOVAL = "DELETE /members/:id";

function ensureRemoved(draft, { id }, now) {
	const member = draft.get("member", id);
	if (member && member.status !== "removed") removeMember(draft, id, now);
}

/** By route. After a restore, one with `again` is made again, and the owner is told of the others. */
export const CALLS = {
	[REMOVAL]: { label: phrase("sync.call.memberRemoved"), again: ensureRemoved },
	"PUT /members/:id": {
		label: phrase("sync.call.memberChanged"),
		again: (draft, { id, body }) => updateMember(draft, id, body),
	},
	"PUT /locations/:id": {
		label: phrase("common.location"),
		again: (draft, { id, body }, now) => saveLocation(draft, id, body, now),
	},
	// Sessions aren't records, so the server ends them itself.
	[SIGN_OUT_OTHERS]: { label: phrase("sync.call.othersSignedOut"), again() {} },
	"POST /invites": { label: phrase("sync.call.invite") },
	"POST /members/:id/invite": { label: phrase("sync.call.inviteAgain") },
	"PUT /customer-pages/:id": { label: phrase("sync.call.pageSwitched") },
	"POST /customer-pages/:id": { label: phrase("sync.call.pageLink") },
	"POST /plan/receipt": { label: phrase("sync.call.planChange") },
	"PUT /plan/writable": { label: phrase("sync.call.writable") },
	"POST /held-sales/:id": { label: phrase("sync.call.heldDecision") },
	"POST /imports/:id": { label: phrase("sync.call.import") },
	"DELETE /imports/:id": { label: phrase("sync.call.importRemoved") },
};

/** The payload that notes a call, or null for one that needs no note. */
export function noteOf(method, path, body) {
	const [, area, id, ...deeper] = path.split("/");
	const routes = [`${method} ${path}`, deeper.length === 0 && `${method} /${area}/:id`];
	const route = routes.find((candidate) => candidate in CALLS);
	return route ? { route, id: id ?? area, body: CALLS[route].again ? body : undefined } : null;
}

export default {
	[NOTE_COMMAND]: {
		label: phrase("sync.call.note"),
		right: "owner",
		schema: z.object({ route: field.oneOf(CALLS), id: field.id, body: z.unknown().optional() }),
		// A restore may come between a removal and its note.
		apply(draft, note, { at }) {
			if (note.route === REMOVAL) ensureRemoved(draft, note, at);
		},
	},
};
