/** The foot of a purchase's or run's page: undo it, or start another like it. */
import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useLocation } from "../../hooks/useLocation.js";
import { Button, Row } from "../ui/index.js";

/** `sheet` is the form for another. `onLocked` takes both taps when the plan allows neither. */
export default function RecordActions({ record, reversal, labels, sheet: Form, onLocked }) {
	const [navigation, route, { closedReason }] = [useNavigation(), useRoute(), useLocation()];
	const [isRepeating, setRepeating] = useState(false);
	return (
		<Row wrap>
			{reversal.canUndo ? (
				<Button
					grow
					compact
					variant="danger"
					label={labels.undo}
					onPress={onLocked ?? reversal.undo}
				/>
			) : null}
			<Button
				grow
				compact
				variant={record.undone ? "primary" : "secondary"}
				label={record.undone ? "Enter it again" : labels.repeat}
				disabled={Boolean(closedReason)}
				onPress={onLocked ?? (() => setRepeating(true))}
			/>
			{isRepeating ? (
				<Form
					like={record}
					onSaved={(id) => navigation.replace(route.name, { id })}
					onClose={() => setRepeating(false)}
				/>
			) : null}
		</Row>
	);
}
