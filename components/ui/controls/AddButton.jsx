/** "Add another", in a dashed amber outline. */
import { StyleSheet } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import Button from "./Button.jsx";

export default function AddButton(button) {
	const styles = useStyles(createStyles);
	return <Button variant="ghost" icon="add" style={styles.dashed} {...button} />;
}

const createStyles = ({ colors }) =>
	StyleSheet.create({
		dashed: { borderWidth: 1.5, borderStyle: "dashed", borderColor: colors.accentFill },
	});
