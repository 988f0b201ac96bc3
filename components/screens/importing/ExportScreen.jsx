/** The business's records as CSV files, for a spreadsheet or an accountant. */
import { useState } from "react";
import { EXPORTS } from "@awning/core/importing/csv/exports.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { debtorsOf } from "@awning/core/sales/debts.js";
import { openPreOrders } from "@awning/core/sales/preOrders.js";
import { useLaterLists } from "../../../hooks/sales/useLaterLists.js";
import { useExport } from "../../../hooks/importing/useExport.js";
import { usePeriod } from "../../../hooks/data/usePeriod.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { inNameOrder } from "../../../utils/format.js";
import ExportSheet from "../../importing/ExportSheet.jsx";
import { Icon, ListRow, RowSection, Screen, Spinner, Text } from "../../ui/index.js";

const HISTORIES = translated([
	{
		name: "sales",
		icon: "stats-chart-outline",
		title: phrase("common.sales"),
		heading: phrase("exporting.sales.heading"),
		subtitle: phrase("exporting.sales.holds"),
	},
	{
		name: "orders",
		icon: "receipt-outline",
		title: phrase("common.orders"),
		heading: phrase("exporting.orders.heading"),
		subtitle: phrase("exporting.orders.holds"),
	},
	{
		name: "pre-orders",
		icon: "calendar-outline",
		title: phrase("common.preOrders"),
		heading: phrase("exporting.preOrders.heading"),
		subtitle: phrase("exporting.preOrders.holds"),
	},
	{
		name: "expenses",
		icon: "wallet-outline",
		title: phrase("common.expenses"),
		heading: phrase("exporting.expenses.heading"),
		subtitle: phrase("exporting.expenses.holds"),
	},
	{
		name: "payments",
		icon: "card-outline",
		title: phrase("exporting.payments.title"),
		heading: phrase("exporting.payments.heading"),
		subtitle: phrase("exporting.payments.holds"),
	},
	{
		name: "cash-ups",
		icon: "cash-outline",
		title: phrase("exporting.cashUps.title"),
		heading: phrase("exporting.cashUps.heading"),
		subtitle: phrase("exporting.cashUps.holds"),
	},
	{
		name: "purchases",
		icon: "cart-outline",
		title: phrase("common.purchases"),
		heading: phrase("exporting.purchases.heading"),
		subtitle: phrase("exporting.purchases.holds"),
	},
	{
		name: "movements",
		icon: "swap-vertical-outline",
		title: phrase("exporting.movements.title"),
		heading: phrase("exporting.movements.heading"),
		subtitle: phrase("exporting.movements.holds"),
	},
]);

const unsettled = (orders) => debtorsOf(orders).flatMap((debtor) => debtor.orders);

/** `choose` gives the records of a kind that are exported, in their order. */
function CatalogueRow({ name, choose = inNameOrder, ...row }) {
	const kinds = [EXPORTS[name].kind, EXPORTS[name].andKind].filter(Boolean);
	const records = useRecords(...kinds);
	const { share, busy } = useExport(name);
	return (
		<ListRow
			{...row}
			chevron={false}
			aria-busy={busy}
			trailing={busy ? <Spinner aria-hidden /> : <Icon name="share-outline" tone="muted" />}
			onPress={() => share(kinds.flatMap((kind) => choose(records.all(kind))))}
		/>
	);
}

export default function ExportScreen() {
	const period = usePeriod(31);
	const { hasOwed, hasPreOrders } = useLaterLists();
	const histories = HISTORIES.filter(({ name }) => hasPreOrders || name !== "pre-orders");
	const [opened, setOpened] = useState(null);
	return (
		<Screen>
			<Text tone="secondary">{t("exporting.intro")}</Text>
			<RowSection title={t("exporting.overAPeriod")}>
				{histories.map((file) => (
					<ListRow
						key={file.name}
						icon={file.icon}
						title={file.title}
						subtitle={file.subtitle}
						onPress={() => setOpened(file)}
					/>
				))}
			</RowSection>
			<RowSection title={t("exporting.asOfNow")}>
				<CatalogueRow
					name="menu"
					icon="restaurant-outline"
					title={t("importing.kind.items")}
					subtitle={t("exporting.menu.holds")}
				/>
				<CatalogueRow
					name="options"
					icon="options-outline"
					title={t("exporting.options.title")}
					subtitle={t("exporting.options.holds")}
				/>
				<CatalogueRow
					name="ingredients"
					icon="nutrition-outline"
					title={t("importing.kind.ingredients")}
					subtitle={t("exporting.ingredients.holds")}
				/>
				<CatalogueRow
					name="recipes"
					icon="reader-outline"
					title={t("importing.kind.recipes")}
					subtitle={t("exporting.recipes.holds")}
				/>
				<CatalogueRow
					name="events"
					icon="calendar-outline"
					title={t("common.events")}
					subtitle={t("exporting.events.holds")}
				/>
				<CatalogueRow
					name="stock"
					icon="cube-outline"
					title={t("exporting.stock.title")}
					subtitle={t("exporting.stock.holds")}
				/>
				{hasOwed ? (
					<CatalogueRow
						name="owed"
						choose={unsettled}
						icon="hourglass-outline"
						title={t("exporting.owed.title")}
						subtitle={t("exporting.owed.holds")}
					/>
				) : null}
				{hasPreOrders ? (
					<CatalogueRow
						name="open-pre-orders"
						choose={openPreOrders}
						icon="calendar-outline"
						title={t("exporting.openPreOrders.title")}
						subtitle={t("exporting.openPreOrders.holds")}
					/>
				) : null}
			</RowSection>
			{opened ? (
				<ExportSheet file={opened} period={period} onClose={() => setOpened(null)} />
			) : null}
		</Screen>
	);
}
