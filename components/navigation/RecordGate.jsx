/** Shows a screen once the record that it is about is here. An address can name any id. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useSynced } from "../../hooks/data/useRecords.js";
import { EmptyState, Screen } from "../ui/index.js";

export default function RecordGate({ kind, id, children }) {
	const navigation = useNavigation();
	const isHere = useSynced(({ records }) => Boolean(records.get(kind, id)));
	// An open screen deals with its record's removal by itself, and keeps what was typed in it.
	const [wasHere, setWasHere] = useState(isHere);
	if (isHere && !wasHere) setWasHere(true);

	if (wasHere) return children;
	return (
		<Screen centered>
			<EmptyState
				icon="search-outline"
				title={t("address.missing.title")}
				message={t("address.missing.message")}
				action={{ label: t("address.missing.goBack"), onPress: () => navigation.goBack() }}
			/>
		</Screen>
	);
}
