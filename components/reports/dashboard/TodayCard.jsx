/** Today's sales, how they compare, and how far the goal is. */
import { useState } from "react";
import { add, isZero } from "@awning/core/base/decimal.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { formatDay, plural } from "../../../utils/format.js";
import TrendPill from "../../figures/TrendPill.jsx";
import { goalField } from "../../team/settings/goalField.js";
import SettingSheet from "../../team/settings/SettingSheet.jsx";
import { AddButton, Card, ProgressBar, Row, Stack, Text } from "../../ui/index.js";

function Goal({ goal, event, left, progress }) {
	const format = useFormat();
	const isMet = isZero(left);
	return (
		<Stack gap="sm">
			<ProgressBar label="Daily goal" value={progress} tone={isMet ? "success" : "accent"} />
			<Row justify="between" wrap>
				<Text variant="label" tone={isMet ? "success" : "text"}>
					{isMet ? "Goal reached" : `${format.money(left)} to go`}
				</Text>
				<Text variant="caption" tone="secondary">
					{`${event?.name ?? "Daily"} goal ${format.money(goal)}`}
				</Text>
			</Row>
		</Stack>
	);
}

export default function TodayCard({ summary, trend, goal }) {
	const format = useFormat();
	const [isSettingGoal, setSettingGoal] = useState(false);
	const sales = format.money(summary.sales);
	return (
		<Card gap="md">
			<Stack gap="xs">
				<Row justify="between">
					<Text variant="overline" tone="secondary">
						Sales today
					</Text>
					<Text variant="label" tone="secondary">
						{plural(summary.orders, "order")}
					</Text>
				</Row>
				<Stack accessible role="group" aria-label={`Sales today: ${sales}`}>
					<Text variant="hero" fit>
						{sales}
					</Text>
				</Stack>
				{isZero(summary.tax) ? null : (
					<Text variant="caption" tone="secondary">
						{`${format.money(add(summary.sales, summary.tax))} with tax`}
					</Text>
				)}
				{trend ? (
					<Row wrap>
						<TrendPill percent={trend.percent} />
						<Text variant="caption" tone="secondary">
							{`vs ${formatDay(trend.day)} up to ${String(trend.hour).padStart(2, "0")}:00`}
						</Text>
					</Row>
				) : null}
			</Stack>
			{goal ? (
				<Goal {...goal} />
			) : (
				<AddButton
					compact
					icon="flag-outline"
					label="Set a daily goal"
					onPress={() => setSettingGoal(true)}
				/>
			)}
			{isSettingGoal ? (
				<SettingSheet {...goalField(null, format)} onClose={() => setSettingGoal(false)} />
			) : null}
		</Card>
	);
}
