/** The rows of an event's result: a day against its goal, and a product against its plan. */
import { compare, isZero, negate } from "@awning/core/base/decimal.js";
import { soldName } from "@awning/core/catalogue/products.js";
import { t } from "@awning/core/language/messages.js";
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
	if (takenBy)
		return (
			<ListRow title={title} subtitle={t("events.result.countsFor", { name: takenBy.name })} />
		);
	if (day > today) return <ListRow title={title} subtitle={t("events.result.toCome")} />;
	const gap = goal && format.money(goal.gap);
	const note =
		goal &&
		(goal.isMet
			? t("events.result.overGoal", { amount: gap })
			: t("events.result.underGoal", { amount: gap }));
	return <MeasuredRow {...goal} title={title} value={format.money(sales)} note={note} />;
}

export function PlannedRow({ row: { productId, planned, sold, difference } }) {
	const format = useFormat();
	const product = useRecord("product", productId);
	const side = compare(difference, 0);
	const notes = [
		t("events.result.fewer", { qty: format.number(negate(difference)) }),
		t("events.result.asPlanned"),
		t("events.result.more", { qty: format.number(difference) }),
	];
	return (
		<MeasuredRow
			title={soldName(productId, product)}
			value={
				isZero(planned)
					? t("reports.sold", { qty: Number(sold) })
					: t("events.result.soldOfPlanned", {
							sold: Number(sold),
							planned: format.number(planned),
						})
			}
			progress={sold / planned}
			isMet={side >= 0}
			note={isZero(planned) ? t("events.result.unplanned") : notes[side + 1]}
		/>
	);
}
