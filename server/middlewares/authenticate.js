/** Guards that put the caller's session on `request.session`, or refuse the request. */
import { Refusal } from "@awning/core/base/refusal.js";
import { requireRight } from "@awning/core/team/rights.js";
import { findSession } from "../services/accounts/sessions.js";

export const isRemoved = ({ member }) => member?.status === "removed";

export const removal = ({ business }) =>
	new Refusal("removed", `You are no longer on the team at ${business.name}.`);

export function createGuards(context) {
	const guard =
		(...checks) =>
		async (request, response, next) => {
			const [, token] = /^Bearer (\S+)$/.exec(request.get("authorization")) ?? [];
			request.session = await findSession(context, token);
			if (!request.session) throw new Refusal("signedOut", "You were signed out. Sign in again.");
			for (const check of checks) check(request.session);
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
