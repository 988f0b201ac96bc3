/** The owner's way to give up on what is `owed`. `actions` come from `useDebtActions`. */
import { ListRow } from "../../ui/index.js";

export default function WriteOffRow({ owed, actions: { money, writeOff } }) {
	return (
		<ListRow
			danger
			icon="close-circle-outline"
			title={`Write off ${money(owed)}`}
			subtitle="It comes off profit, unless it is paid later"
			chevron={false}
			onPress={writeOff}
		/>
	);
}
