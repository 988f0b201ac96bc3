/** Tells the owner that the server was restored, what phones sent again and what they couldn't. */
import { useNavigation } from "@react-navigation/native";
import { say, t } from "@awning/core/language/messages.js";
import { CALLS } from "@awning/core/sync/calls.js";
import { commandLabel, COMMANDS } from "@awning/core/sync/commands.js";
import { LOST_PHOTO, REPEAT_DAYS } from "@awning/core/sync/restoreReport.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useAll } from "../../hooks/data/useRecords.js";
import { Button, Card, LedgerRow, Stack, Text } from "../ui/index.js";

/** `key` is a command's type or a call's route. */
function labelOf(key) {
	if (key in COMMANDS) return commandLabel(key);
	if (key in CALLS) return say(CALLS[key].label);
	return key === LOST_PHOTO ? t("sync.restore.photo") : t("sync.restore.other");
}

function Counts({ title, counts }) {
	const format = useFormat();
	if (Object.keys(counts).length === 0) return null;
	return (
		<Stack gap="xs">
			<Text variant="overline" tone="secondary">
				{title}
			</Text>
			{Object.entries(counts).map(([key, count]) => (
				<LedgerRow key={key} label={labelOf(key)} value={format.number(count)} />
			))}
		</Stack>
	);
}

export default function RestoreCard({ report: { noticedAt, cameBack, lost, memberIds } }) {
	const navigation = useNavigation();
	const format = useFormat();
	const held = useAll("heldSale").length;
	const names = useAll("member").flatMap(({ id, name }) => (memberIds.includes(id) ? name : []));
	return (
		<Card gap="md">
			<Stack gap="xs">
				<Text variant="subtitle">{t("sync.restore.title")}</Text>
				<Text variant="caption" tone="secondary">
					{t("sync.restore.advice", { days: REPEAT_DAYS })}
				</Text>
				<LedgerRow label={t("sync.restore.noticed")} value={format.moment(noticedAt)} />
				<LedgerRow label={t("sync.restore.sentBy")} value={names.join(", ")} />
			</Stack>
			<Counts title={t("sync.restore.cameBack")} counts={cameBack} />
			<Counts title={t("sync.restore.lost")} counts={lost} />
			{held > 0 ? (
				<Button
					variant="secondary"
					label={t("sync.restore.review", { count: held })}
					onPress={() => navigation.navigate("HeldSales")}
				/>
			) : null}
		</Card>
	);
}
