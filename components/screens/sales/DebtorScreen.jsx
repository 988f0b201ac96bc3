/** One customer's balance, until it is settled. */
import { t } from "@awning/core/language/messages.js";
import { useTitle } from "../../../hooks/navigation/useTitle.js";
import { useDebtor } from "../../../hooks/sales/useDebtors.js";
import DebtorDetail from "../../sales/owed/DebtorDetail.jsx";
import { EmptyState, Screen } from "../../ui/index.js";

export default function DebtorScreen({ navigation, route: { params } }) {
	const debtor = useDebtor(params.debtorId);
	useTitle(params.customer || t("owed.noName"));
	if (debtor) return <DebtorDetail debtor={debtor} />;
	return (
		<Screen centered>
			<EmptyState
				icon="checkmark-done"
				tone="success"
				title={t("owed.settled.title")}
				message={t("owed.settled.message")}
				action={{ label: t("owed.settled.back"), onPress: () => navigation.goBack() }}
			/>
		</Screen>
	);
}
