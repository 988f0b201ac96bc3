/** How every phone of the business sells. Each extra is off until it is set up here. */
import { t } from "@awning/core/language/messages.js";
import { RowSection } from "../../ui/index.js";
import LinkRow from "./LinkRow.jsx";

export default function SellingRows() {
	return (
		<RowSection title="Selling">
			<LinkRow
				to="Payments"
				icon="card-outline"
				title="Payments"
				subtitle="Cards, tips, pay later and pre-orders"
			/>
			<LinkRow
				to="Tax"
				icon="calculator-outline"
				title="Tax"
				subtitle="Rates, and eat in or takeaway"
			/>
			<LinkRow
				to="Receipts"
				icon="receipt-outline"
				title="Receipts"
				subtitle="Header, footer and tax number"
			/>
			<LinkRow
				to="CustomerPage"
				icon="qr-code-outline"
				title={t("customerPage.title")}
				subtitle={t("customerPage.rowHint")}
			/>
		</RowSection>
	);
}
