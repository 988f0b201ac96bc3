/** What every plan sees: the profit summary, margins, sales by staff and low stock. */
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { salesByStaff } from "@awning/core/reports/breakdowns.js";
import { menuMargins } from "@awning/core/catalogue/margins.js";
import { largestFirst } from "@awning/core/reports/ranking.js";
import { lowStock } from "@awning/core/stock/stock.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useReport } from "../../../hooks/reports/useInsights.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { plural } from "../../../utils/format.js";
import HistoryStatus from "../../history/HistoryStatus.jsx";
import ProfitLedger from "../../figures/ProfitLedger.jsx";
import { Columns } from "../../ui/index.js";
import Bars from "./Bars.jsx";
import BesideSales from "./BesideSales.jsx";
import OpenBalances from "./OpenBalances.jsx";
import DiscountsGiven from "./DiscountsGiven.jsx";
import SalesBars from "./SalesBars.jsx";
import Section from "./Section.jsx";
import ShareSummary from "./ShareSummary.jsx";
import SummaryChart from "./SummaryChart.jsx";

// A full bar is this many times the low-stock level.
const WELL_STOCKED = 2;

function Margins({ locationId }) {
	const navigation = useNavigation();
	const records = useRecords("product", "recipe", "item");
	const format = useFormat();
	const { rows, uncosted } = useMemo(() => {
		const margins = menuMargins(records, locationId);
		const costed = margins.filter(({ margin }) => margin !== null);
		return {
			uncosted: margins.filter(({ cost }) => cost === null).length,
			rows: largestFirst(costed, "margin").reverse(),
		};
	}, [records, locationId]);
	const describe = ({ productId, name, price, netPrice, cost, margin }) => ({
		label: name,
		text: format.percent(margin),
		hint:
			netPrice === price
				? `Sells at ${format.money(price)} · costs ${format.money(cost)}`
				: `${format.money(netPrice)} without tax · costs ${format.money(cost)}`,
		onPress: () => navigation.navigate("Product", { productId }),
	});
	const missing =
		uncosted > 0 ? ` ${plural(uncosted, "product has", "products have")} no cost yet.` : "";
	return (
		<Section
			title="Product margins"
			action={{ label: "Open menu", onPress: () => navigation.navigate("Menu") }}
		>
			<Bars
				label="Product margins"
				rows={rows}
				figure="margin"
				describe={describe}
				max={100}
				empty="No product has a cost yet. Give one a recipe to see its margin."
				note={`Thinnest first, at today's prices and costs.${missing}`}
			/>
		</Section>
	);
}

function LowItems({ locationId }) {
	const navigation = useNavigation();
	const records = useRecords("item", "level");
	const format = useFormat();
	const { location, locations } = useLocation();
	const rows = useMemo(
		() =>
			locations
				.filter(({ id }) => !locationId || id === locationId)
				.flatMap((place) => lowStock(records, place.id).map((row) => ({ ...row, place })))
				.map(({ item, qty, flag, place }) => ({
					id: `${item.id} ${place.id}`,
					label: item.name,
					value: qty > 0 ? qty / item.lowStockLevel : 0,
					text: format.qty(qty, item.unit),
					hint: `${flag === "negative" ? "Below zero" : `Low at ${format.qty(item.lowStockLevel, item.unit)}`}${locationId ? "" : ` · ${place.name}`}`,
					onPress: () => navigation.navigate("Item", { itemId: item.id }),
				}))
				.sort((a, b) => a.value - b.value),
		[records, locations, locationId, format, navigation],
	);
	// The low-stock report shows only the phone's current location, so others get no link.
	const action = locationId === location.id && {
		label: "Open report",
		onPress: () => navigation.navigate("LowStock"),
	};
	return (
		<Section title="Low stock now" action={action}>
			<Bars label="Low stock" rows={rows} max={WELL_STOCKED} empty="Nothing is running low." />
		</Section>
	);
}

export default function OverviewTab({ scope }) {
	const { history, totals, summary } = useReport(scope);
	const records = useRecords("member");
	return (
		<Columns>
			<>
				<HistoryStatus history={history} />
				{totals ? (
					<>
						{totals.length > 0 ? (
							<SummaryChart scope={scope} totals={totals} summary={summary} />
						) : null}
						<ProfitLedger summary={summary} />
						<ShareSummary scope={scope} totals={totals} />
						<Section title="Sales by staff">
							<SalesBars label="Sales by staff" rows={salesByStaff(records, totals)} />
						</Section>
						<DiscountsGiven totals={totals} />
						<BesideSales totals={totals} />
					</>
				) : null}
			</>
			<>
				<OpenBalances locationId={scope.locationId} />
				<Margins locationId={scope.locationId} />
				<LowItems locationId={scope.locationId} />
			</>
		</Columns>
	);
}
