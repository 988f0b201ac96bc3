/** An input under its name, and over its error or else its hint. */
import Icon from "../text/Icon.jsx";
import Row from "../layout/Row.jsx";
import Stack from "../layout/Stack.jsx";
import Text from "../text/Text.jsx";
import { useAnnouncement } from "../text/useAnnouncement.js";

export default function FieldFrame({ label, hideLabel, hint, error, grow, style, children }) {
	useAnnouncement(error);
	return (
		<Stack gap="xs" grow={grow} style={style}>
			{/* The input carries its name too, so a screen reader skips this one. */}
			{label && !hideLabel ? (
				<Text aria-hidden variant="label" tone="secondary">
					{label}
				</Text>
			) : null}
			{children}
			{error ? (
				<Row gap="xs" align="start">
					<Icon name="alert-circle" size={17} tone="error" />
					<Text role="alert" variant="caption" tone="error">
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
