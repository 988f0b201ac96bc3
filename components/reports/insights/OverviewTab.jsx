/** What every plan sees: the profit summary, margins, sales by staff and low stock. */
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { t } from "@awning/core/language/messages.js";
import { salesByStaff } from "@awning/core/reports/breakdowns.js";
import { menuMargins } from "@awning/core/catalogue/margins.js";
import { largestFirst } from "@awning/core/reports/ranking.js";
import { lowStock } from "@awning/core/stock/stock.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useReport } from "../../../hooks/reports/useInsights.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { dotted } from "../../../utils/format.js";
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
				? t("reports.margins.priceAndCost", {
						price: format.money(price),
						cost: format.money(cost),
					})
				: t("reports.margins.netPriceAndCost", {
						price: format.money(netPrice),
						cost: format.money(cost),
					}),
		onPress: () => navigation.navigate("Product", { productId }),
	});
	const notes = [
		t("reports.margins.note"),
		uncosted > 0 && t("reports.margins.uncosted", { count: uncosted }),
	];
	return (
		<Section
			title={t("reports.margins.title")}
			action={{ label: t("reports.margins.openMenu"), onPress: () => navigation.navigate("Menu") }}
		>
			<Bars
				label={t("reports.margins.title")}
				rows={rows}
				figure="margin"
				describe={describe}
				max={100}
				empty={t("reports.margins.empty")}
				note={notes.filter(Boolean).join(" ")}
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
					hint: dotted([
						flag === "negative"
							? t("stock.flag.belowZero")
							: t("reports.lowStock.level", { qty: format.qty(item.lowStockLevel, item.unit) }),
						!locationId && place.name,
					]),
					onPress: () => navigation.navigate("Item", { itemId: item.id }),
				}))
				.sort((a, b) => a.value - b.value),
		[records, locations, locationId, format, navigation],
	);
	// The low-stock report shows only the phone's current location, so others get no link.
	const action = locationId === location.id && {
		label: t("reports.lowStock.open"),
		onPress: () => navigation.navigate("LowStock"),
	};
	return (
		<Section title={t("reports.lowStock.title")} action={action}>
			<Bars
				label={t("screens.lowStock")}
				rows={rows}
				max={WELL_STOCKED}
				empty={t("reports.lowStock.empty")}
			/>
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
						<Section title={t("reports.byStaff")}>
							<SalesBars label={t("reports.byStaff")} rows={salesByStaff(records, totals)} />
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
