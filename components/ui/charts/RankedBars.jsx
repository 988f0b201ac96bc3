/** Labelled figures, each over a bar in proportion to the largest. A sheet holds any past `limit`. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { SIZE, SPACE } from "../../../constants/scales.js";
import Button from "../controls/Button.jsx";
import List from "../layout/List.jsx";
import ProgressBar from "./ProgressBar.jsx";
import Row from "../layout/Row.jsx";
import Sheet from "../overlays/Sheet.jsx";
import Stack from "../layout/Stack.jsx";
import Text from "../text/Text.jsx";
import Touchable from "../controls/Touchable.jsx";
import Trailing from "../layout/Trailing.jsx";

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

/**
 * A bar is `{ label, value, text, hint, tone, onPress }`, where `text` is the value as read. Each row
 * has an `id`, and is a bar or has its value under `figure` and gets the rest from `describe`, which
 * is called only for the rows that are drawn.
 */
export default function RankedBars({ label, rows, figure = "value", describe, limit = 5, max }) {
	const [isOpen, setOpen] = useState(false);
	const full = max ?? rows.reduce((most, row) => Math.max(most, Math.abs(row[figure])), 0);
	const barOf = (row) => (describe ? { value: row[figure], ...describe(row) } : row);
	const closingFirst = (onPress) => () => {
		setOpen(false);
		onPress();
	};
	function renderInSheet({ item }) {
		const bar = barOf(item);
		return <Bar row={{ ...bar, onPress: bar.onPress && closingFirst(bar.onPress) }} full={full} />;
	}
	return (
		<Stack role="group" aria-label={label}>
			{rows.slice(0, limit).map((row) => (
				<Bar key={row.id} row={barOf(row)} full={full} />
			))}
			{rows.length > limit ? (
				<Button
					compact
					variant="secondary"
					label={t("ui.seeAll", { count: rows.length })}
					onPress={() => setOpen(true)}
				/>
			) : null}
			{isOpen ? (
				<Sheet title={label} scroll={false} padded={false} onClose={() => setOpen(false)}>
					<List gap="md" data={rows} renderItem={renderInSheet} />
				</Sheet>
			) : null}
		</Stack>
	);
}

const styles = StyleSheet.create({
	bar: { gap: SPACE.xs, justifyContent: "center" },
	target: { minHeight: SIZE.target },
});
