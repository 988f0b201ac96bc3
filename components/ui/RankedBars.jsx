/** Labelled figures, each over a bar in proportion to the largest. A sheet holds any past `limit`. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SIZE, SPACE } from "../../constants/scales.js";
import Button from "./Button.jsx";
import List from "./List.jsx";
import ProgressBar from "./ProgressBar.jsx";
import Row from "./Row.jsx";
import Sheet from "./Sheet.jsx";
import Stack from "./Stack.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";
import Trailing from "./Trailing.jsx";

function Bar({ row: { label, value, text, hint, tone, onPress }, full }) {
	const Surface = onPress ? Touchable : View;
	return (
		<Surface
			accessible
			role={onPress ? "button" : "group"}
			aria-label={[`${label}: ${text}`, hint].filter(Boolean).join(", ")}
			onPress={onPress}
			style={[styles.bar, onPress && styles.target]}
		>
			<Row gap="md">
				<Text lines={2} grow>
					{label}
				</Text>
				<Trailing>{text}</Trailing>
			</Row>
			<View aria-hidden>
				<ProgressBar value={Math.abs(value) / full} tone={value < 0 ? "error" : tone} />
			</View>
			{hint ? (
				<Text variant="caption" tone="muted">
					{hint}
				</Text>
			) : null}
		</Surface>
	);
}

/** Rows are `{ id, label, value, text, hint, tone, onPress }`, where `text` is the value as read. */
export default function RankedBars({ label, rows, limit = 5, max }) {
	const [isOpen, setOpen] = useState(false);
	const full = max ?? rows.reduce((most, row) => Math.max(most, Math.abs(row.value)), 0);
	const closingFirst = (onPress) => () => {
		setOpen(false);
		onPress();
	};
	return (
		<Stack role="group" aria-label={label}>
			{rows.slice(0, limit).map((row) => (
				<Bar key={row.id} row={row} full={full} />
			))}
			{rows.length > limit ? (
				<Button
					compact
					variant="secondary"
					label={`See all ${rows.length}`}
					onPress={() => setOpen(true)}
				/>
			) : null}
			{isOpen ? (
				<Sheet title={label} scroll={false} padded={false} onClose={() => setOpen(false)}>
					<List
						gap="md"
						data={rows}
						renderItem={({ item }) => (
							<Bar
								row={{ ...item, onPress: item.onPress && closingFirst(item.onPress) }}
								full={full}
							/>
						)}
					/>
				</Sheet>
			) : null}
		</Stack>
	);
}

const styles = StyleSheet.create({
	bar: { gap: SPACE.xs, justifyContent: "center" },
	target: { minHeight: SIZE.target },
});
