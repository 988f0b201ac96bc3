/** One customer's balance, until it is settled. */
import { useTitle } from "../../../hooks/navigation/useTitle.js";
import { useDebtor } from "../../../hooks/sales/useDebtors.js";
import DebtorDetail from "../../sales/owed/DebtorDetail.jsx";
import { EmptyState, Screen } from "../../ui/index.js";

export default function DebtorScreen({ navigation, route: { params } }) {
	const debtor = useDebtor(params.debtorId);
	useTitle(params.customer || "No name");
	if (debtor) return <DebtorDetail debtor={debtor} />;
	return (
		<Screen centered>
			<EmptyState
				icon="checkmark-done"
				tone="success"
				title="All settled"
				message="Their orders and payments are in Orders."
				action={{ label: "Back to Owed", onPress: () => navigation.goBack() }}
			/>
		</Screen>
	);
}
