/** Two parts of a screen: side by side on a tablet, and one under the other on a phone. */
import { Children } from "react";
import { useLayout } from "../../hooks/useLayout.js";
import Row from "./Row.jsx";
import Stack from "./Stack.jsx";

export default function Columns({ children }) {
	const { wide } = useLayout();
	const Frame = wide ? Row : Stack;
	return (
		<Frame gap="lg" align={wide ? "start" : undefined}>
			{Children.map(children, (column) => (
				<Stack gap="lg" grow={wide}>
					{column}
				</Stack>
			))}
		</Frame>
	);
}
