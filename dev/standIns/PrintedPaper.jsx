/** What the on-screen printer has printed, hanging over the app until it is torn off. */
import { Platform, Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import { QrCode } from "../../components/ui/index.js";
import { usePaperStore } from "./screenPrinter.js";

export default function PrintedPaper() {
	const slips = usePaperStore((state) => state.slips);
	if (slips.length === 0) return null;
	return (
		<View style={styles.roll}>
			<ScrollView tabIndex={0}>
				{slips.map((lines, slip) => (
					<View key={slip} role="group" aria-label="Printed paper" style={styles.slip}>
						{lines.map(({ text, bold, large, qr }, index) =>
							qr ? (
								<QrCode key={index} link={qr} label={qr} size={120} />
							) : (
								<Text
									key={index}
									allowFontScaling={false}
									style={[styles.line, bold && styles.bold, large && styles.large]}
								>
									{large ? text.trim() : text}
								</Text>
							),
						)}
					</View>
				))}
			</ScrollView>
			<Pressable
				role="button"
				onPress={() => usePaperStore.setState({ slips: [] })}
				style={styles.tear}
			>
				<Text style={styles.tearLabel}>Tear off</Text>
			</Pressable>
		</View>
	);
}

const styles = StyleSheet.create({
	roll: { position: "absolute", top: 64, left: 16, maxHeight: "65%" },
	slip: { marginBottom: 4, padding: 12, backgroundColor: "#FFFFFF" },
	line: {
		color: "#000000",
		fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
		fontSize: 11,
	},
	bold: { fontWeight: "700" },
	large: { fontSize: 22, textAlign: "center" },
	tear: {
		minHeight: 44,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: "#6D28D9",
	},
	tearLabel: { color: "#FFFFFF", fontSize: 15, fontWeight: "600" },
});
