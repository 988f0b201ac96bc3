/** A row's title, with an optional line under it. */
import { StyleSheet, View } from "react-native";
import Text from "../text/Text.jsx";

export default function RowText({ title, subtitle, tone, lines, children }) {
	return (
		<View style={styles.block}>
			<Text variant="strong" tone={tone} lines={lines}>
				{title}
			</Text>
			{subtitle ? (
				<Text variant="caption" tone="secondary" lines={lines}>
					{subtitle}
				</Text>
			) : null}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({ block: { flex: 1, gap: 2 } });
