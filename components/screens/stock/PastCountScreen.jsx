/** A saved count: expected beside counted, and what the differences are worth. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { COUNT_KINDS } from "@awning/core/stock/stock.js";
import { useFeature } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useAll, useRecord } from "../../../hooks/data/useRecords.js";
import { useSavedCount } from "../../../hooks/stock/useSavedCount.js";
import { useCountResult } from "../../../hooks/stock/useStockReports.js";
import { useTitle } from "../../../hooks/navigation/useTitle.js";
import { dotted } from "../../../utils/format.js";
import HistoryRecord from "../../history/HistoryRecord.jsx";
import CorrectCountSheet from "../../stock/CorrectCountSheet.jsx";
import CountedLine from "../../stock/CountedLine.jsx";
import { describeResult, signed, varianceTone } from "../../stock/wording.js";
import {
	Button,
	Card,
	Divider,
	LedgerRow,
	List,
	Notice,
	Screen,
	SectionLabel,
	Stack,
	Text,
} from "../../ui/index.js";

function Summary({ count, result }) {
	const format = useFormat();
	const member = useRecord("member", count.memberId);
	const location = useRecord("location", count.locationId);
	const deducts = useFeature("productionDeducts").allowed;
	const runs = useAll("production");
	const wentIntoBatches = ({ itemId, variance }) =>
		variance < 0 && runs.some(({ materials }) => itemId in materials);
	const money = (value) => signed(value, format.money(value));
	return (
		<Card>
			<Text variant="caption" tone="secondary">
				{dotted([format.moment(count.at), location?.name, member?.name])}
			</Text>
			<LedgerRow
				label={t("count.past.missing")}
				value={money(result.missing)}
				hint={
					!deducts && result.lines.some(wentIntoBatches) ? t("count.past.usedInBatches") : undefined
				}
			/>
			<LedgerRow label={t("count.past.extra")} value={money(result.extra)} />
			<Divider />
			<LedgerRow
				total
				label={t("count.variance")}
				value={money(result.net)}
				tone={varianceTone(result.net)}
			/>
		</Card>
	);
}

function Result({ count }) {
	const result = useCountResult(count);
	const { lockedReason, otherKind, switchKind, remove } = useSavedCount(count);
	const [openedId, open] = useState(null);
	const opened = result.lines.find(({ itemId }) => itemId === openedId);
	const isRemoved = result.lines.length === 0;
	useTitle(COUNT_KINDS[count.kind].name);
	const header = isRemoved ? (
		<Notice
			tone="neutral"
			icon="trash-outline"
			title={t("count.past.wasRemoved")}
			message={t("count.past.wasRemovedHint")}
		/>
	) : (
		<Stack gap="md">
			{lockedReason ? <Notice message={lockedReason} /> : null}
			<Summary count={count} result={result} />
			<Stack gap="xs">
				<SectionLabel>{describeResult(result)}</SectionLabel>
				{lockedReason ? null : (
					<Text variant="caption" tone="secondary">
						{t("count.past.tapToCorrect")}
					</Text>
				)}
			</Stack>
		</Stack>
	);
	const footer = !isRemoved && !lockedReason && (
		<Stack gap="sm">
			<Button
				variant="secondary"
				label={t(
					otherKind === "opening" ? "count.past.changeToOpening" : "count.past.changeToClosing",
				)}
				onPress={switchKind}
			/>
			<Button variant="danger" label={t("count.remove.action")} onPress={remove} />
		</Stack>
	);
	return (
		<Screen scroll={false}>
			<List
				grouped
				data={[...result.lines, ...count.lines.filter((line) => line.removed)]}
				initialNumToRender={7}
				keyExtractor={(line) => line.itemId}
				renderItem={({ item: line }) => (
					<CountedLine line={line} onPress={lockedReason ? undefined : () => open(line.itemId)} />
				)}
				header={header}
				footer={footer}
			/>
			{opened ? (
				<CorrectCountSheet countId={count.id} line={opened} onClose={() => open(null)} />
			) : null}
		</Screen>
	);
}

export default function PastCountScreen({ route }) {
	return (
		<HistoryRecord
			kind="stockCount"
			id={route.params.id}
			render={(count) => <Result count={count} />}
		/>
	);
}
