/** Guards that put the caller's session on `request.session`, or refuse the request. */
import { Refusal } from "@awning/core/base/refusal.js";
import { requireRight } from "@awning/core/team/rights.js";
import { findDeletion, findSession } from "../services/accounts/sessions.js";
import { takeRequest } from "./shares.js";

export const isRemoved = ({ member }) => member?.status === "removed";

export const removal = ({ business }) =>
	new Refusal("removed", `You are no longer on the team at ${business.name}.`);

const DELETIONS = {
	account: "This account was deleted.",
	business: "This business was deleted by its owner.",
};

const signedOut = (deleted) =>
	new Refusal("signedOut", DELETIONS[deleted] ?? "You were signed out. Sign in again.", {
		deleted,
	});

export function createGuards(context) {
	const guard =
		(...checks) =>
		async (request, response, next) => {
			const [, token] = /^Bearer (\S+)$/.exec(request.get("authorization")) ?? [];
			request.session = await findSession(context, token);
			if (!request.session) throw signedOut(await findDeletion(context, token));
			for (const check of checks) check(request.session);
			takeRequest(request);
			next();
		};
	const notRemoved = (session) => {
		if (isRemoved(session)) throw removal(session);
	};
	const inBusiness = ({ member }) => {
		if (!member) throw new Refusal("forbidden", "Start or join a business first.");
	};
	return {
		user: guard(notRemoved),
		member: guard(notRemoved, inBusiness),
		owner: guard(notRemoved, inBusiness, ({ member }) => requireRight(member, "owner")),
		memberEvenIfRemoved: guard(inBusiness),
	};
}
