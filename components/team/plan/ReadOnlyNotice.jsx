/** Names what the plan has no room for, and lets the owner choose otherwise where there is a choice. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useSeats } from "../../../hooks/account/useSeats.js";
import { Notice } from "../../ui/index.js";
import WritableSheet from "./WritableSheet.jsx";

const isReadOnly = ({ readOnly }) => readOnly;

export default function ReadOnlyNotice() {
	const seats = [useSeats("locations"), useSeats("staff")];
	const [isChoosing, setChoosing] = useState(false);
	const extras = seats.flatMap(({ holders }) => holders.filter(isReadOnly));
	const choices = seats.filter(({ room, holders }) => room > 0 && holders.some(isReadOnly));
	if (extras.length === 0) return null;
	return (
		<>
			<Notice
				tone="warning"
				icon="lock-closed-outline"
				title={t("team.plan.readOnlyNames", { names: extras.map(({ name }) => name).join(", ") })}
				message={t("team.plan.noRoom")}
				action={
					choices.length > 0 && {
						label: t("team.plan.chooseInUse"),
						onPress: () => setChoosing(true),
					}
				}
			/>
			{isChoosing ? <WritableSheet choices={choices} onClose={() => setChoosing(false)} /> : null}
		</>
	);
}
