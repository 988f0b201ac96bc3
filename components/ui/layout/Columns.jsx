/** Two parts of a `spread` screen: side by side where their text has room, or else stacked. */
import { Children } from "react";
import { StyleSheet } from "react-native";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import Stack from "./Stack.jsx";

export default function Columns({ gap = "lg", children }) {
	const { width } = useLayout();
	const { size, textScale } = useTheme();
	const hasRoom = width >= size.wideFrom * textScale;
	return (
		<Stack gap={hasRoom ? "lg" : gap} style={hasRoom && styles.beside}>
			{Children.map(children, (column) => (
				<Stack gap={gap} grow={hasRoom}>
					{column}
				</Stack>
			))}
		</Stack>
	);
}

const styles = StyleSheet.create({ beside: { flexDirection: "row", alignItems: "flex-start" } });
