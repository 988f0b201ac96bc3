/** What a period's expenses add up to, in all and by category. */
import { EXPENSE_CATEGORIES, isCashOut } from "@awning/core/expenses/expenses.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { Card, Divider, RankedBars, Stack, Text } from "../ui/index.js";

export default function ExpenseTotals({ totals, caption, onCategory }) {
	const format = useFormat();
	const rows = totals.categories.map((row) => ({
		id: row.category,
		label: EXPENSE_CATEGORIES[row.category],
		value: Number(row.amount),
		text: format.money(row.amount),
		...(isCashOut(row) && { tone: "info", hint: t("expenses.totals.cashOutHint") }),
		onPress: () => onCategory(row.category),
	}));
	const total = format.money(totals.total);
	return (
		<Card gap="md">
			<Stack gap="none">
				<Stack
					gap="none"
					accessible
					role="group"
					aria-label={t("expenses.totals.spentAmount", { total })}
				>
					<Text variant="overline" tone="secondary">
						{t("expenses.totals.spent")}
					</Text>
					<Text variant="hero" fit>
						{total}
					</Text>
				</Stack>
				<Text variant="caption" tone="secondary">
					{caption}
				</Text>
				{totals.cashOut === "0" ? null : (
					<Text variant="caption" tone="secondary">
						{t("expenses.totals.offProfit", { amount: format.money(totals.offProfit) })}
					</Text>
				)}
			</Stack>
			<Divider />
			<RankedBars label={t("expenses.totals.byCategory")} rows={rows} />
		</Card>
	);
}
