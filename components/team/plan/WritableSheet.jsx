/** Picks the locations and staff that stay writable when the plan has no room for them all. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { allowanceOf } from "@awning/core/team/team.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import teamService from "../../../services/teamService.js";
import { syncNow } from "../../../src/stores/useSyncStore.js";
import ConnectionNotice from "../../notices/ConnectionNotice.jsx";
import { Button, ChoiceRow, SectionLabel, Sheet, Stack, toast } from "../../ui/index.js";

const ICONS = { locations: "storefront-outline", staff: "person-outline" };

/** Each of `choices` comes from `useSeats`. */
export default function WritableSheet({ choices, onClose }) {
	const [picks, setPicks] = useState({});
	const picked = ({ seat, holders }) =>
		picks[seat] ?? holders.filter(({ readOnly }) => !readOnly).map(({ id }) => id);
	const [save, busy] = useAction(async () => {
		await teamService.keepWritable(choices.flatMap(picked));
		await syncNow();
		toast(t("team.plan.choiceSaved"));
		onClose();
	});

	// The plan is full, so each pick takes the place of the earliest one.
	function pick(choice, id) {
		const ids = [...new Set([id, ...picked(choice)])].slice(0, choice.room);
		setPicks({ ...picks, [choice.seat]: ids });
	}

	return (
		<Sheet
			title={t("team.plan.inUseQuestion")}
			subtitle={t("team.plan.inUseHint")}
			dirty={Object.keys(picks).length > 0}
			onClose={onClose}
			footer={<Button label={t("team.plan.saveChoice")} busy={busy} onPress={save} />}
		>
			<ConnectionNotice message={t("team.plan.choiceNeedsConnection")} />
			{choices.map((choice) => (
				<Stack key={choice.seat} gap="sm">
					<SectionLabel>{allowanceOf(choice.plan, choice.seat)}</SectionLabel>
					{choice.holders.map(({ id, name, status }) => (
						<ChoiceRow
							key={id}
							icon={ICONS[choice.seat]}
							title={name}
							subtitle={status === "invited" ? t("team.invite.pending") : undefined}
							multiple={choice.room > 1}
							selected={picked(choice).includes(id)}
							onPress={() => pick(choice, id)}
						/>
					))}
				</Stack>
			))}
		</Sheet>
	);
}
