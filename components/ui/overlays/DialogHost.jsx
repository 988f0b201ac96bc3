/** Shows the question that `confirm` asks, over any open sheet. */
import { ScrollView, StyleSheet, View } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import useDialogStore from "../../../src/stores/useDialogStore.js";
import Button from "../controls/Button.jsx";
import Layer from "./Layer.jsx";
import Row from "../layout/Row.jsx";
import Scrim from "./Scrim.jsx";
import Text from "../text/Text.jsx";
import Toaster from "./Toaster.jsx";

export default function DialogHost() {
	const styles = useStyles(createStyles);
	const question = useDialogStore((state) => state.question);
	const answer = useDialogStore((state) => state.answer);

	if (!question) return null;
	const decline = () => answer(false);

	return (
		<Layer label={question.title} onRequestClose={decline}>
			<Scrim onPress={decline} />
			<View style={styles.stage}>
				<View onAccessibilityEscape={decline} style={styles.dialog}>
					<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
						<Text role="heading" aria-level={2} variant="title">
							{question.title}
						</Text>
						{question.message ? <Text tone="secondary">{question.message}</Text> : null}
					</ScrollView>
					<Row wrap>
						<Button variant="secondary" grow label={question.cancel} onPress={decline} />
						<Button
							variant={question.danger ? "danger" : "primary"}
							grow
							label={question.action}
							onPress={() => answer(true)}
						/>
					</Row>
				</View>
			</View>
			<Toaster />
		</Layer>
	);
}

const createStyles = ({ colors, radius, space }) =>
	StyleSheet.create({
		stage: {
			flex: 1,
			alignItems: "center",
			justifyContent: "center",
			padding: space.xl,
			pointerEvents: "box-none",
		},
		dialog: {
			width: "100%",
			maxWidth: 400,
			maxHeight: "85%",
			gap: space.xl,
			padding: space.xl,
			borderRadius: radius.sheet,
			borderWidth: 1,
			borderColor: colors.hairline,
			backgroundColor: colors.card,
		},
		words: { gap: space.sm },
	});
