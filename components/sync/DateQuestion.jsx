/** Asks for the date when the phone's clock has jumped, and there is no server to ask. */
import { useState } from "react";
import { momentOf, wallClock } from "@awning/core/base/days.js";
import { t } from "@awning/core/language/messages.js";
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
			title={t("sync.date.question")}
			onClose={() => setTime(now())}
			footer={<Button large label={t("sync.date.use")} onPress={confirm} />}
		>
			<Text tone="secondary">{t("sync.date.why")}</Text>
			<Row align="start">
				<DateField
					grow
					label={t("common.date")}
					min={lastSyncAt ? wallClock(lastSyncAt, business).date : undefined}
					value={date}
					onChange={(next) => setPicked({ ...picked, date: next })}
				/>
				<TimeField
					grow
					label={t("sync.date.time")}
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
