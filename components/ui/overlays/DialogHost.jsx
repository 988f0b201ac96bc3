/** Shows the question that `confirm` asks, over any open sheet. */
import { ScrollView, StyleSheet } from "react-native";
import { Dialog } from "react-native-paper";
import { SPACE } from "../../../constants/scales.js";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import useDialogStore from "../../../src/stores/useDialogStore.js";
import Button from "../controls/Button.jsx";
import Row from "../layout/Row.jsx";
import Text from "../text/Text.jsx";
import Layer from "./Layer.jsx";
import LayerTitle from "./LayerTitle.jsx";
import Toaster from "./Toaster.jsx";

const WIDEST = 400;

export default function DialogHost() {
	const styles = useStyles(createStyles);
	const { width, height } = useLayout();
	const question = useDialogStore((state) => state.question);
	const answer = useDialogStore((state) => state.answer);

	if (!question) return null;
	const decline = () => answer(false);
	const size = { width: Math.min(width - 2 * SPACE.xl, WIDEST), maxHeight: 0.85 * height };

	return (
		<Layer label={question.title} onRequestClose={decline}>
			<Dialog visible onDismiss={decline} style={[styles.dialog, size]}>
				<ScrollView
					alwaysBounceVertical={false}
					style={styles.scroller}
					contentContainerStyle={styles.words}
				>
					<LayerTitle>{question.title}</LayerTitle>
					{question.message ? <Text tone="secondary">{question.message}</Text> : null}
				</ScrollView>
				<Row wrap padding="xl">
					<Button variant="secondary" grow label={question.cancel} onPress={decline} />
					<Button
						variant={question.danger ? "danger" : "primary"}
						grow
						label={question.action}
						onPress={() => answer(true)}
					/>
				</Row>
			</Dialog>
			<Toaster />
		</Layer>
	);
}

const createStyles = ({ colors, radius, space }) =>
	StyleSheet.create({
		dialog: {
			alignSelf: "center",
			marginHorizontal: 0,
			borderRadius: radius.sheet,
			borderWidth: 1,
			borderColor: colors.hairline,
			backgroundColor: colors.card,
		},
		scroller: { marginTop: space.xl },
		words: { gap: space.sm, paddingHorizontal: space.xl },
	});
