/** How every phone of the business sells. Each extra is off until it is set up here. */
import { t } from "@awning/core/language/messages.js";
import { RowSection } from "../../ui/index.js";
import LinkRow from "./LinkRow.jsx";

export default function SellingRows() {
	return (
		<RowSection title={t("settings.selling")}>
			<LinkRow
				to="Payments"
				icon="card-outline"
				title={t("screens.payments")}
				subtitle={t("settings.paymentsHint")}
			/>
			<LinkRow
				to="Tax"
				icon="calculator-outline"
				title={t("common.tax")}
				subtitle={t("settings.taxHint")}
			/>
			<LinkRow
				to="Receipts"
				icon="receipt-outline"
				title={t("screens.receipts")}
				subtitle={t("settings.receiptsHint")}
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
