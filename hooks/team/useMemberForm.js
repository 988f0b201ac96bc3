/** Inviting someone, and changing or removing a member or an invite. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { asEdit } from "@awning/core/records/edits.js";
import { RIGHTS } from "@awning/core/team/rights.js";
import { emailInviteSchema, memberSchema } from "@awning/core/team/team.js";
import { newId } from "../../services/device/ids.js";
import teamService from "../../services/teamService.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { syncNow } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useAction } from "../forms/useAction.js";
import { useLeaveGuard } from "../forms/useLeaveGuard.js";
import { useLocation } from "../account/useLocation.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";

const SAVED = { isFormSaved: true };

const valuesOf = ({ name, email, rights, assignments }) => ({
	name,
	email: email ?? "",
	rights: Object.fromEntries(Object.keys(RIGHTS).map((right) => [right, Boolean(rights[right])])),
	assignments,
});

const newcomerAt = ({ id }) => ({
	name: "",
	rights: { sales: true },
	assignments: [{ locationId: id, from: null, to: null }],
});

const partingWith = ({ name, status }) =>
	status === "invited"
		? {
				title: t("team.invite.cancelQuestion", { name }),
				message: t("team.invite.cancelWarning"),
				action: t("team.invite.cancel"),
				cancel: t("common.keepIt"),
				done: t("team.invite.cancelled"),
			}
		: {
				title: t("team.member.removeQuestion", { name }),
				message: t("team.member.removeWarning"),
				action: t("common.remove"),
				done: t("team.member.removed", { name }),
			};

/** Without a `member` it invites one, `by` "email" or "code". `invite` is the code just made. */
export function useMemberForm(member, by) {
	const { location } = useLocation();
	const [invite, setInvite] = useState(null);
	// Made once, so that trying again after a lost reply invites nobody twice.
	const [requestId] = useState(() => newId());
	const asksEmail = member ? member.status === "invited" && Boolean(member.email) : by === "email";
	const schema = asksEmail ? emailInviteSchema : memberSchema;
	const form = useSchemaForm(
		schema,
		valuesOf(member ?? newcomerAt(location)),
		member ? update : add,
	);
	const leave = useLeaveGuard(form.dirty);

	async function issue(request, outcome) {
		const issued = await request;
		await syncNow();
		setInvite({ ...issued, ...outcome });
	}

	async function finish(message) {
		await syncNow();
		toast(message);
		leave();
	}

	function add(details) {
		return issue(teamService.invite({ ...details, requestId }), SAVED);
	}

	async function update(details, opened) {
		const { email } = details;
		await teamService.updateMember(member.id, asEdit(member, opened, details));
		if (asksEmail && email !== opened.email)
			await issue(teamService.renewInvite(member.id, email), SAVED);
		else await finish(t("team.member.saved", { name: details.name }));
	}

	const [renew, isRenewing] = useAction(() => issue(teamService.renewInvite(member.id)));
	const [remove, isRemoving] = useAction(async () => {
		const { done, ...question } = partingWith(member);
		if (!(await confirm({ ...question, danger: true }))) return;
		await teamService.removeMember(member.id);
		await finish(done);
	});

	function closeInvite() {
		setInvite(null);
		if (invite.isFormSaved) leave();
	}

	return { form, asksEmail, invite, closeInvite, renew, isRenewing, remove, isRemoving };
}
