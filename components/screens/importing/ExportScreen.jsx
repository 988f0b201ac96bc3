/** The business's records as CSV files, for a spreadsheet or an accountant. */
import { useState } from "react";
import { EXPORTS } from "@awning/core/importing/csv/exports.js";
import { debtorsOf } from "@awning/core/sales/debts.js";
import { openPreOrders } from "@awning/core/sales/preOrders.js";
import { useLaterLists } from "../../../hooks/sales/useLaterLists.js";
import { useExport } from "../../../hooks/importing/useExport.js";
import { usePeriod } from "../../../hooks/data/usePeriod.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { inNameOrder } from "../../../utils/format.js";
import ExportSheet from "../../importing/ExportSheet.jsx";
import { Icon, ListRow, RowSection, Screen, Spinner, Text } from "../../ui/index.js";

const HISTORIES = [
	["sales", "Sales", "Each product's total for each day", "stats-chart-outline"],
	["orders", "Orders", "Every line of every order", "receipt-outline"],
	["pre-orders", "Pre-orders", "Each one taken, with its deposit", "calendar-outline"],
	["expenses", "Expenses", "What you spent, and on what", "wallet-outline"],
	["payments", "Payments", "Money in and out, by method, with tips and fees", "card-outline"],
	["cash-ups", "Cash-ups", "Each day's cash box against its count", "cash-outline"],
	["purchases", "Purchases", "The stock that you bought, and from whom", "cart-outline"],
	["movements", "Stock movements", "Everything that came in or went out", "swap-vertical-outline"],
].map(([name, title, subtitle, icon]) => ({ name, title, subtitle, icon }));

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
			<Text tone="secondary">
				CSV files that open in any spreadsheet. They cover all your locations, and what this phone
				has yet to sync.
			</Text>
			<RowSection title="Over a period">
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
			<RowSection title="As of now">
				<CatalogueRow
					name="menu"
					icon="restaurant-outline"
					title="Menu items"
					subtitle="Edit the prices, then import it again"
				/>
				<CatalogueRow
					name="options"
					icon="options-outline"
					title="Options"
					subtitle="Each product's modifiers and add-ons"
				/>
				<CatalogueRow
					name="ingredients"
					icon="nutrition-outline"
					title="Ingredients"
					subtitle="Edit what you pay, then import it again"
				/>
				<CatalogueRow
					name="recipes"
					icon="reader-outline"
					title="Recipes"
					subtitle="What goes into each product and prepared item"
				/>
				<CatalogueRow
					name="events"
					icon="calendar-outline"
					title="Events"
					subtitle="Every date, with its fees and shifts"
				/>
				<CatalogueRow
					name="stock"
					icon="cube-outline"
					title="Stock items"
					subtitle="What is on hand, and its cost"
				/>
				{hasOwed ? (
					<CatalogueRow
						name="owed"
						choose={unsettled}
						icon="hourglass-outline"
						title="Owed"
						subtitle="Each unpaid order, by customer"
					/>
				) : null}
				{hasPreOrders ? (
					<CatalogueRow
						name="open-pre-orders"
						choose={openPreOrders}
						icon="calendar-outline"
						title="Open pre-orders"
						subtitle="What is still to be picked up"
					/>
				) : null}
			</RowSection>
			{opened ? (
				<ExportSheet file={opened} period={period} onClose={() => setOpened(null)} />
			) : null}
		</Screen>
	);
}
