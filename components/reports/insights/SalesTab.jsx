/** Sales by product, category, size, add-on, hour and payment method. */
import { useMemo } from "react";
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
				<LineChart label="Sales by hour" points={points} formatValue={format.money} />
			) : null}
			<SalesBars
				label="Busiest hours"
				rows={ranked(hours.filter(({ orders }) => orders > 0))}
				limit={3}
				empty="No sales were rung up in this period."
				note={hasImports && "Imported sales have no time of day, so they aren't here."}
			/>
		</>
	);
}

function Methods({ totals, hasTax }) {
	const notes = [
		hasTax && "This is what customers paid, so it includes tax.",
		hasDebtsOrDeposits(totals) &&
			"Deposits and debts count here on the day that they are paid, so this can differ from sales.",
	];
	return (
		<SalesBars
			label="Sales by payment method"
			rows={salesByMethod(totals)}
			describeShare={(percent) => `${percent} of payments`}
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
					title="Sales by product"
					pitch="See your best sellers, and what barely moves."
				>
					<SalesBars label="Sales by product" rows={products} />
				</Section>
				<Section
					feature="breakdowns"
					title="Sales by category"
					pitch="See which part of the menu brings the money in."
				>
					<SalesBars label="Sales by category" rows={salesByCategory(products)} />
				</Section>
				{allowed ? <ChoicesSold totals={totals} /> : null}
			</>
			<>
				<Section
					feature="breakdowns"
					title="Sales by hour"
					pitch="Know when the rush comes, and when to pack up."
				>
					<Hours totals={totals} hasImports={summary.imported > 0} />
				</Section>
				<Section
					feature="breakdowns"
					title="Sales by payment method"
					pitch="See how much comes as cash, wallet and bank."
				>
					<Methods totals={totals} hasTax={summary.tax !== "0"} />
				</Section>
			</>
		</Columns>
	);
}
