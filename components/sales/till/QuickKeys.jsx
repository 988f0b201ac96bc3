/** A row of large keys that share its width. Each of `keys` holds a chip's props. */
import { StyleSheet } from "react-native";
import { Chip, Row } from "../../ui/index.js";

export default function QuickKeys({ keys, ...rest }) {
	return (
		<Row wrap {...rest}>
			{keys.map((key) => (
				<Chip key={key.label} large style={styles.key} {...key} />
			))}
		</Row>
	);
}

const styles = StyleSheet.create({ key: { flexGrow: 1 } });
