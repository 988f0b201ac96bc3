/** Puts an input's error, or else its hint, straight under it. */
import Icon from "./Icon.jsx";
import Row from "./Row.jsx";
import Stack from "./Stack.jsx";
import Text from "./Text.jsx";

export default function FieldFrame({ hint, error, grow, style, children }) {
	return (
		<Stack gap="xs" grow={grow} style={style}>
			{children}
			{error ? (
				<Row gap="xs" align="start">
					<Icon name="alert-circle" size={17} tone="error" />
					<Text role="alert" aria-live="polite" variant="caption" tone="error">
						{error}
					</Text>
				</Row>
			) : null}
			{hint && !error ? (
				<Text variant="caption" tone="muted">
					{hint}
				</Text>
			) : null}
		</Stack>
	);
}
