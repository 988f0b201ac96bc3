/** What each deal and saved discount took off. */
import { t } from "@awning/core/language/messages.js";
import { discountsByName } from "@awning/core/reports/breakdowns.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { dotted } from "../../../utils/format.js";
import { LedgerRow, Text } from "../../ui/index.js";
import Section from "./Section.jsx";

export default function DiscountsGiven({ totals }) {
	const format = useFormat();
	const rows = discountsByName(totals);
	if (rows.length === 0) return null;
	return (
		<Section title={t("reports.discounts.title")}>
			{rows.map(({ id, name, isDeal, orders, amount }) => (
				<LedgerRow
					key={id}
					label={name}
					hint={dotted([
						isDeal ? t("reports.discounts.deal") : t("reports.discounts.discount"),
						t("common.orderCount", { count: Number(orders) }),
					])}
					value={format.money(amount)}
					tone="success"
				/>
			))}
			<Text variant="caption" tone="secondary">
				{t("reports.discounts.note")}
			</Text>
		</Section>
	);
}
