/** The counts taken at this location, each with the value of its variance. */
import { t } from "@awning/core/language/messages.js";
import { COUNT_KINDS } from "@awning/core/stock/stock.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useHistory } from "../../../hooks/data/useHistory.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useCountResult } from "../../../hooks/stock/useStockReports.js";
import HistoryFooter from "../../history/HistoryFooter.jsx";
import FigureRow from "../../stock/FigureRow.jsx";
import { describeResult, signed, varianceTone } from "../../stock/wording.js";
import { EmptyState, List, Screen } from "../../ui/index.js";

function PastCountRow({ count, onPress }) {
	const format = useFormat();
	const result = useCountResult(count);
	return (
		<FigureRow
			title={COUNT_KINDS[count.kind].name}
			details={[describeResult(result), format.moment(count.at)]}
			figure={result.lines.length > 0 && signed(result.net, format.money(result.net))}
			tone={varianceTone(result.net)}
			onPress={onPress}
		/>
	);
}

export default function PastCountsScreen({ navigation }) {
	const history = useHistory("stockCount", { locationId: useLocation().location.id });
	const empty = (
		<EmptyState
			icon="clipboard-outline"
			title={t("count.past.empty")}
			message={t("count.past.emptyHint")}
			action={{
				label: t("count.start"),
				onPress: () => navigation.navigate("StockCount", undefined, { pop: true }),
			}}
		/>
	);
	return (
		<Screen scroll={false}>
			<List
				grouped
				data={history.records}
				initialNumToRender={8}
				keyExtractor={(count) => count.id}
				renderItem={({ item }) => (
					<PastCountRow
						count={item}
						onPress={() => navigation.push("PastCount", { id: item.id })}
					/>
				)}
				onEndReached={history.loadMore}
				empty={history.loading || history.error ? null : empty}
				footer={<HistoryFooter history={history} />}
			/>
		</Screen>
	);
}
