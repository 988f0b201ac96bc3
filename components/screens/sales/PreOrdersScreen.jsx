/** Pre-orders by their pickup day: those still open, and those that were started or cancelled. */
import { useMemo, useState } from "react";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { openPreOrders } from "@awning/core/sales/preOrders.js";
import { useHistory } from "../../../hooks/data/useHistory.js";
import { useAll, useSynced } from "../../../hooks/data/useRecords.js";
import DayLog from "../../history/DayLog.jsx";
import HistoryFooter from "../../history/HistoryFooter.jsx";
import OtherPhonesNotice from "../../sales/owed/OtherPhonesNotice.jsx";
import PreOrderRow from "../../sales/preOrders/PreOrderRow.jsx";
import { EmptyState, Screen, Segments } from "../../ui/index.js";

const PARTS = translated([
	{ value: "open", label: phrase("preOrders.list.open") },
	{ value: "past", label: phrase("preOrders.list.past") },
]);

function ByPickupDay({ preOrders, empty, ...list }) {
	return (
		<DayLog
			records={preOrders.map((preOrder) => ({
				id: preOrder.id,
				day: preOrder.pickupDay,
				preOrder,
			}))}
			renderRecord={({ preOrder }) => <PreOrderRow preOrder={preOrder} />}
			empty={<EmptyState icon="calendar-outline" {...empty} />}
			{...list}
		/>
	);
}

function Past({ header }) {
	const history = useHistory("preOrder", {});
	const past = history.records
		.filter(({ status }) => status !== "open")
		.sort((a, b) => b.pickupAt - a.pickupAt);
	return (
		<ByPickupDay
			preOrders={past}
			header={header}
			loading={history.loading}
			onEndReached={history.loadMore}
			empty={{
				title: t("preOrders.list.noPast"),
				message: t("preOrders.list.noPastHint"),
			}}
			footer={<HistoryFooter history={history} />}
		/>
	);
}

export default function PreOrdersScreen({ navigation }) {
	const preOrders = useAll("preOrder");
	const open = useMemo(() => openPreOrders(preOrders), [preOrders]);
	const isLoading = useSynced(({ hasToday }) => !hasToday);
	const [part, setPart] = useState("open");
	const header = (
		<Segments label={t("common.preOrders")} options={PARTS} value={part} onChange={setPart} />
	);
	const empty = {
		title: t("preOrders.list.noOpen"),
		message: t("preOrders.list.noOpenHint"),
		action: {
			label: t("preOrders.list.goToSell"),
			onPress: () => navigation.popTo("Tabs", { screen: "Sell" }),
		},
	};
	return (
		<Screen scroll={false}>
			{part === "past" ? (
				<Past header={header} />
			) : (
				<ByPickupDay
					preOrders={open}
					header={header}
					loading={isLoading}
					empty={empty}
					footer={<OtherPhonesNotice />}
				/>
			)}
		</Screen>
	);
}
