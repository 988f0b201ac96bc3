/** The owner's way to give up on what is `owed`. `actions` come from `useDebtActions`. */
import { t } from "@awning/core/language/messages.js";
import { ListRow } from "../../ui/index.js";

export default function WriteOffRow({ owed, actions: { money, writeOff } }) {
	return (
		<ListRow
			danger
			icon="close-circle-outline"
			title={t("owed.writeOff", { amount: money(owed) })}
			subtitle={t("owed.writeOffHint")}
			chevron={false}
			onPress={writeOff}
		/>
	);
}
