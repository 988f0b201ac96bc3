/** The name over an input. The input carries it too, so a screen reader skips this one. */
import Text from "./Text.jsx";

export default function FieldLabel({ children }) {
	return (
		<Text aria-hidden variant="label" tone="secondary">
			{children}
		</Text>
	);
}
