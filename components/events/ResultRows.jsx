/** The rows of an event's result: a day against its goal, and a product against its plan. */
import { compare, isZero, negate } from "@awning/core/base/decimal.js";
import { soldName } from "@awning/core/catalogue/products.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { formatDay } from "../../utils/format.js";
import { ListRow, ProgressBar, Row, Stack, Text } from "../ui/index.js";

function MeasuredRow({ title, value, progress, isMet, note }) {
	return (
		<Stack role="group" aria-label={title} gap="sm" padding="lg">
			<Row wrap justify="between">
				<Text variant="strong">{title}</Text>
				<Text variant="strong" bold>
					{value}
				</Text>
			</Row>
			{note ? (
				<>
					<ProgressBar label={title} value={progress} tone={isMet ? "success" : "accent"} />
					<Text variant="caption" tone={isMet ? "success" : "secondary"}>
						{note}
					</Text>
				</>
			) : null}
		</Stack>
	);
}

export function DayRow({ row: { day, sales, goal, takenBy }, today }) {
	const format = useFormat();
	const title = formatDay(day, today);
	if (takenBy) return <ListRow title={title} subtitle={`Counts for ${takenBy.name}`} />;
	if (day > today) return <ListRow title={title} subtitle="Still to come" />;
	const gap = goal && format.money(goal.gap);
	const note = goal && (goal.isMet ? `Goal met, ${gap} over` : `${gap} short of the goal`);
	return <MeasuredRow {...goal} title={title} value={format.money(sales)} note={note} />;
}

export function PlannedRow({ row: { productId, planned, sold, difference } }) {
	const format = useFormat();
	const product = useRecord("product", productId);
	const side = compare(difference, 0);
	const notes = [
		`${format.number(negate(difference))} fewer than planned`,
		"Just as planned",
		`${format.number(difference)} more than planned`,
	];
	return (
		<MeasuredRow
			title={soldName(productId, product)}
			value={`${format.number(sold)} sold${isZero(planned) ? "" : ` of ${format.number(planned)}`}`}
			progress={sold / planned}
			isMet={side >= 0}
			note={isZero(planned) ? "Not in the plan" : notes[side + 1]}
		/>
	);
}
