/** A saved count: expected beside counted, and what the differences are worth. */
import { COUNT_KINDS } from "@awning/core/stock.js";
import { UNKNOWN_ITEM } from "../../constants/unknownItem.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { useCountResult } from "../../hooks/stock/useStockReports.js";
import { useTitle } from "../../hooks/useTitle.js";
import { dotted } from "../../utils/format.js";
import HistoryRecord from "../shared/HistoryRecord.jsx";
import FigureRow from "../stock/FigureRow.jsx";
import { describeResult, signed, varianceTone } from "../stock/wording.js";
import {
	Button,
	Card,
	Divider,
	LedgerRow,
	List,
	Pill,
	Screen,
	SectionLabel,
	Stack,
	Text,
} from "../ui/index.js";

function CountedLine({ line: { itemId, expected, counted, variance, value } }) {
	const format = useFormat();
	const { name, unit } = useRecord("item", itemId) ?? UNKNOWN_ITEM;
	const matches = variance === "0";
	return (
		<FigureRow
			title={name}
			details={[`Expected ${format.qty(expected, unit)}`, `Counted ${format.qty(counted, unit)}`]}
			figure={matches ? null : signed(variance, format.qty(variance, unit))}
			tone={varianceTone(variance)}
		>
			{matches ? (
				<Pill label="Matches" icon="checkmark" />
			) : (
				<Text variant="caption" tone="secondary">
					{signed(value, format.money(value))}
				</Text>
			)}
		</FigureRow>
	);
}

function Result({ count }) {
	const [format, result] = [useFormat(), useCountResult(count)];
	const member = useRecord("member", count.memberId);
	const location = useRecord("location", count.locationId);
	const money = (value) => signed(value, format.money(value));
	useTitle(COUNT_KINDS[count.kind].name);
	const header = (
		<Stack gap="md">
			<Card>
				<Text variant="caption" tone="secondary">
					{dotted([format.moment(count.at), location?.name, member?.name])}
				</Text>
				<LedgerRow label="Missing" value={money(result.missing)} />
				<LedgerRow label="Extra" value={money(result.extra)} />
				<Divider />
				<LedgerRow
					total
					label="Variance"
					value={money(result.net)}
					tone={varianceTone(result.net)}
				/>
			</Card>
			<SectionLabel>{describeResult(result)}</SectionLabel>
		</Stack>
	);
	return (
		<Screen scroll={false}>
			<List
				grouped
				data={result.lines}
				initialNumToRender={7}
				keyExtractor={(line) => line.itemId}
				renderItem={({ item }) => <CountedLine line={item} />}
				header={header}
				footer={
					<Button
						variant="ghost"
						label="Miscounted? Count again"
						onPress={() => navigation.navigate("StockCount", undefined, { pop: true })}
					/>
				}
			/>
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
