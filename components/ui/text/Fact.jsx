/** A small line of detail behind its icon, such as a place or who is on. */
import Icon from "./Icon.jsx";
import Row from "../layout/Row.jsx";
import Text from "./Text.jsx";

export default function Fact({ icon, lines, children }) {
	return (
		<Row gap="sm">
			<Icon name={icon} size={14} tone="secondary" />
			<Text variant="caption" tone="secondary" lines={lines} grow>
				{children}
			</Text>
		</Row>
	);
}
