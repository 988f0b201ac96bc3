/** Names what the plan has no room for, and lets the owner choose otherwise where there is a choice. */
import { useState } from "react";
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
				title={`Read-only: ${extras.map(({ name }) => name).join(", ")}`}
				message="Your plan has no room for more. Nothing was deleted."
				action={
					choices.length > 0 && {
						label: "Choose which stay in use",
						onPress: () => setChoosing(true),
					}
				}
			/>
			{isChoosing ? <WritableSheet choices={choices} onClose={() => setChoosing(false)} /> : null}
		</>
	);
}
