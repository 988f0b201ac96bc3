/** Tells the owner that the server was restored, what phones sent again and what they couldn't. */
import { useNavigation } from "@react-navigation/native";
import { CALLS } from "@awning/core/sync/calls.js";
import { COMMANDS } from "@awning/core/sync/commands.js";
import { LOST_PHOTO, REPEAT_DAYS } from "@awning/core/sync/restoreReport.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useAll } from "../../hooks/data/useRecords.js";
import { Button, Card, LedgerRow, Stack, Text } from "../ui/index.js";

const LABELLED = { ...COMMANDS, ...CALLS, [LOST_PHOTO]: { label: "Photo" } };

function Counts({ title, counts }) {
	const format = useFormat();
	if (Object.keys(counts).length === 0) return null;
	return (
		<Stack gap="xs">
			<Text variant="overline" tone="secondary">
				{title}
			</Text>
			{Object.entries(counts).map(([key, count]) => (
				<LedgerRow key={key} label={LABELLED[key]?.label ?? "Other"} value={format.number(count)} />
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
				<Text variant="subtitle">The server was restored from a backup</Text>
				<Text variant="caption" tone="secondary">
					{`Each phone sends its last ${REPEAT_DAYS} days of work again. Open Awning on every phone that was in use, and sign in if it asks.`}
				</Text>
				<LedgerRow label="Noticed" value={format.moment(noticedAt)} />
				<LedgerRow label="Sent again by" value={names.join(", ")} />
			</Stack>
			<Counts title="Came back" counts={cameBack} />
			<Counts title="Couldn't come back: do these again" counts={lost} />
			{held > 0 ? (
				<Button
					variant="secondary"
					label={`Review ${format.number(held)} held`}
					onPress={() => navigation.navigate("HeldSales")}
				/>
			) : null}
		</Card>
	);
}
