/** Shows a screen once the record that it is about is here. An address can name any id. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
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
				title="This can't be found"
				message="It may have been removed, or it may not have synced yet."
				action={{ label: "Go back", onPress: () => navigation.goBack() }}
			/>
		</Screen>
	);
}
