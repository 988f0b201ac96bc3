/** Asks for the date when the phone's clock has jumped, and there is no server to ask. */
import { useState } from "react";
import { momentOf, wallClock } from "@awning/core/base/days.js";
import { useBusiness, useIsOffline } from "../../hooks/account/useBusiness.js";
import { useSynced } from "../../hooks/data/useRecords.js";
import { now, setTime } from "../../src/stores/useSyncStore.js";
import { Button, DateField, Row, Sheet, Text, TimeField } from "../ui/index.js";

function DateSheet() {
	const business = useBusiness();
	const lastSyncAt = useSynced((state) => state.lastSyncAt);
	const [picked, setPicked] = useState({});
	const date = useSynced(() => picked.date ?? wallClock(now(), business).date);
	const time = useSynced(() => picked.time ?? wallClock(now(), business).time);

	function confirm() {
		const shown = momentOf(wallClock(now(), business), business);
		setTime(now() + momentOf({ date, time }, business) - shown);
	}

	return (
		<Sheet
			title="What is today's date?"
			onClose={() => setTime(now())}
			footer={<Button large label="Use this date" onPress={confirm} />}
		>
			<Text tone="secondary">
				The clock has changed, or some days have passed without a connection. Check the date, so
				that sales go on the right day.
			</Text>
			<Row align="start">
				<DateField
					grow
					label="Date"
					min={lastSyncAt ? wallClock(lastSyncAt, business).date : undefined}
					value={date}
					onChange={(next) => setPicked({ ...picked, date: next })}
				/>
				<TimeField
					grow
					label="Time"
					value={time}
					onChange={(next) => setPicked({ ...picked, time: next })}
				/>
			</Row>
		</Sheet>
	);
}

export default function DateQuestion() {
	const isInDoubt = useSynced((state) => state.isDateInDoubt);
	return useIsOffline() && isInDoubt ? <DateSheet /> : null;
}
