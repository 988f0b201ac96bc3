/** Sales by product, category, size, add-on, hour and payment method. */
import { useMemo } from "react";
import { t } from "@awning/core/language/messages.js";
import {
	hasDebtsOrDeposits,
	productTotals,
	ranked,
	salesByCategory,
	salesByHour,
	salesByMethod,
} from "@awning/core/reports/breakdowns.js";
import { useBusiness, useFeature } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useReport } from "../../../hooks/reports/useInsights.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import HistoryStatus from "../../history/HistoryStatus.jsx";
import { Columns, LineChart } from "../../ui/index.js";
import ChoicesSold from "./ChoicesSold.jsx";
import SalesBars from "./SalesBars.jsx";
import Section from "./Section.jsx";

const clock = (hour) => `${String(hour % 24).padStart(2, "0")}:00`;

function Hours({ totals, hasImports }) {
	const business = useBusiness();
	const format = useFormat();
	const hours = salesByHour(totals, business).map((row) => ({
		...row,
		id: clock(row.hour),
		name: `${clock(row.hour)} – ${clock(row.hour + 1)}`,
	}));
	const points = hours.map(({ id, name, sales }) => ({ label: name, tick: id, value: sales }));
	return (
		<>
			{hours.length > 1 ? (
				<LineChart label={t("reports.byHour.title")} points={points} formatValue={format.money} />
			) : null}
			<SalesBars
				label={t("reports.byHour.busiest")}
				rows={ranked(hours.filter(({ orders }) => orders > 0))}
				limit={3}
				empty={t("reports.byHour.empty")}
				note={hasImports && t("reports.byHour.imported")}
			/>
		</>
	);
}

function Methods({ totals, hasTax }) {
	const notes = [
		hasTax && t("reports.byMethod.withTax"),
		hasDebtsOrDeposits(totals) && t("reports.byMethod.otherDays"),
	];
	return (
		<SalesBars
			label={t("reports.byMethod.title")}
			rows={salesByMethod(totals)}
			describeShare={(percent) => t("reports.byMethod.share", { percent })}
			note={notes.filter(Boolean).join(" ")}
		/>
	);
}

export default function SalesTab({ scope }) {
	const { history, totals, summary } = useReport(scope);
	const records = useRecords("product");
	const { allowed } = useFeature("breakdowns");
	const products = useMemo(
		() => (allowed && totals ? ranked(productTotals(records, totals)) : []),
		[allowed, records, totals],
	);
	if (!totals) return <HistoryStatus history={history} />;
	return (
		<Columns>
			<>
				<Section
					feature="breakdowns"
					title={t("reports.byProduct.title")}
					pitch={t("reports.byProduct.pitch")}
				>
					<SalesBars label={t("reports.byProduct.title")} rows={products} />
				</Section>
				<Section
					feature="breakdowns"
					title={t("reports.byCategory.title")}
					pitch={t("reports.byCategory.pitch")}
				>
					<SalesBars label={t("reports.byCategory.title")} rows={salesByCategory(products)} />
				</Section>
				{allowed ? <ChoicesSold totals={totals} /> : null}
			</>
			<>
				<Section
					feature="breakdowns"
					title={t("reports.byHour.title")}
					pitch={t("reports.byHour.pitch")}
				>
					<Hours totals={totals} hasImports={summary.imported > 0} />
				</Section>
				<Section
					feature="breakdowns"
					title={t("reports.byMethod.title")}
					pitch={t("reports.byMethod.pitch")}
				>
					<Methods totals={totals} hasTax={summary.tax !== "0"} />
				</Section>
			</>
		</Columns>
	);
}
