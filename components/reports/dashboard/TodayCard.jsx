/** Today's sales, how they compare, and how far the goal is. */
import { useState } from "react";
import { add, isZero } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { formatDay } from "../../../utils/format.js";
import TrendPill from "../../figures/TrendPill.jsx";
import { goalField } from "../../team/settings/goalField.js";
import SettingSheet from "../../team/settings/SettingSheet.jsx";
import { AddButton, Card, ProgressBar, Row, Stack, Text } from "../../ui/index.js";

function Goal({ goal, event, left, progress }) {
	const format = useFormat();
	const isMet = isZero(left);
	const amount = format.money(goal);
	return (
		<Stack gap="sm">
			<ProgressBar
				label={t("events.editor.goal")}
				value={progress}
				tone={isMet ? "success" : "accent"}
			/>
			<Row justify="between" wrap>
				<Text variant="label" tone={isMet ? "success" : "text"}>
					{isMet ? t("home.goal.reached") : t("home.goal.left", { amount: format.money(left) })}
				</Text>
				<Text variant="caption" tone="secondary">
					{event
						? t("home.goal.ofEvent", { name: event.name, amount })
						: t("home.goal.daily", { amount })}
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
						{t("home.sales.title")}
					</Text>
					<Text variant="label" tone="secondary">
						{t("common.orderCount", { count: summary.orders })}
					</Text>
				</Row>
				<Stack accessible role="group" aria-label={t("home.sales.spoken", { amount: sales })}>
					<Text variant="hero" fit>
						{sales}
					</Text>
				</Stack>
				{isZero(summary.tax) ? null : (
					<Text variant="caption" tone="secondary">
						{t("home.sales.withTax", { amount: format.money(add(summary.sales, summary.tax)) })}
					</Text>
				)}
				{trend ? (
					<Row wrap>
						<TrendPill percent={trend.percent} />
						<Text variant="caption" tone="secondary">
							{t("home.sales.against", {
								day: formatDay(trend.day),
								hour: String(trend.hour).padStart(2, "0"),
							})}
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
					label={t("home.goal.set")}
					onPress={() => setSettingGoal(true)}
				/>
			)}
			{isSettingGoal ? (
				<SettingSheet {...goalField(null, format)} onClose={() => setSettingGoal(false)} />
			) : null}
		</Card>
	);
}
