/** Each item's opening, in, sold, used, wasted, moved, variance and closing, for a run of days. */
import { t } from "@awning/core/language/messages.js";
import { useToday } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { usePeriod } from "../../../hooks/data/usePeriod.js";
import { useStockPeriod } from "../../../hooks/stock/useStockReports.js";
import { formatDays } from "../../../utils/format.js";
import HistoryStatus from "../../history/HistoryStatus.jsx";
import PeriodPicker from "../../history/PeriodPicker.jsx";
import PeriodLine from "../../stock/PeriodLine.jsx";
import { signed, varianceTone } from "../../stock/wording.js";
import {
	EmptyState,
	FigureStrip,
	List,
	NoMatch,
	Screen,
	SearchField,
	Stack,
	Text,
} from "../../ui/index.js";

export default function StockPeriodScreen({ navigation }) {
	const format = useFormat();
	const today = useToday();
	const { location } = useLocation();
	const period = usePeriod(7);
	const { history, report, items, query, setQuery, matches } = useStockPeriod(period);
	const hasLines = items.length > 0;
	const figure = (label, value) => ({
		label,
		value: signed(value, format.money(value)),
		tone: varianceTone(value),
		hint: t("stock.period.atCurrentCosts"),
	});

	const header = (
		<Stack gap="md">
			<PeriodPicker period={period} />
			{history.error ? <HistoryStatus history={history} /> : null}
			{hasLines ? (
				<>
					<Text variant="caption" tone="secondary">
						{location.name} · {formatDays(period, today)}
					</Text>
					<FigureStrip
						figures={[
							figure(t("stock.period.wasted"), report.wasted),
							figure(t("count.variance"), report.variance),
						]}
					/>
					<SearchField label={t("stock.list.search")} value={query} onChange={setQuery} />
				</>
			) : null}
		</Stack>
	);
	const empty = hasLines ? (
		<NoMatch title={t("stock.list.noMatch")} />
	) : (
		<EmptyState
			icon="repeat-outline"
			title={t("stock.period.empty")}
			message={t("stock.period.emptyHint")}
		/>
	);
	const legend = (
		<Text variant="caption" tone="muted">
			{t("stock.period.legend")}
		</Text>
	);

	return (
		<Screen scroll={false}>
			<List
				data={matches}
				initialNumToRender={4}
				renderItem={({ item }) => (
					<PeriodLine
						line={report.lineOf(item)}
						onPress={() => navigation.push("Item", { itemId: item.id })}
					/>
				)}
				header={header}
				loading={history.loading}
				empty={report ? empty : null}
				footer={matches.length > 0 && legend}
			/>
		</Screen>
	);
}
