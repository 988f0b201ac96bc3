/** What customers owe, by name, with the oldest debt first. */
import { useState } from "react";
import { isPositive } from "@awning/core/base/decimal.js";
import { fold } from "@awning/core/base/fold.js";
import { t } from "@awning/core/language/messages.js";
import { totalsByCurrency } from "@awning/core/sales/debts.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useSynced } from "../../../hooks/data/useRecords.js";
import { useDebtors } from "../../../hooks/sales/useDebtors.js";
import DebtorRow from "../../sales/owed/DebtorRow.jsx";
import OtherPhonesNotice from "../../sales/owed/OtherPhonesNotice.jsx";
import AmountBox from "../../sales/till/AmountBox.jsx";
import { EmptyState, List, NoMatch, Screen, SearchField } from "../../ui/index.js";

const SEARCH_FROM = 8;
const NobodyOwes = () => (
	<EmptyState
		icon="checkmark-done"
		title={t("owed.empty.title")}
		message={t("owed.empty.message")}
	/>
);

export default function OwedScreen() {
	const format = useFormat();
	const debtors = useDebtors();
	const isLoading = useSynced(({ hasToday }) => !hasToday);
	const [query, setQuery] = useState("");
	const owing = debtors.filter(({ owed }) => isPositive(owed));
	const header = (
		<>
			{totalsByCurrency(owing, ({ owed }) => owed).map(({ currency, total }) => (
				<AmountBox
					key={currency}
					tone="accent"
					label={t("screens.owed")}
					value={format.money(total, currency)}
				/>
			))}
			{debtors.length >= SEARCH_FROM || query ? (
				<SearchField label={t("owed.search")} value={query} onChange={setQuery} />
			) : null}
		</>
	);
	return (
		<Screen scroll={false}>
			<List
				grouped
				data={debtors.filter(({ customer }) => fold(customer).includes(fold(query)))}
				renderItem={({ item }) => <DebtorRow debtor={item} />}
				header={header}
				loading={isLoading}
				empty={query ? <NoMatch title={t("owed.noMatch")} /> : <NobodyOwes />}
				footer={<OtherPhonesNotice />}
			/>
		</Screen>
	);
}
