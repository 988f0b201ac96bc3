/** Rows on one card, with hairlines between them. */
import { Children, Fragment } from "react";
import Card from "./Card.jsx";
import Divider from "./Divider.jsx";

export default function RowGroup({ children, ...rest }) {
	const rows = Children.toArray(children);
	if (rows.length === 0) return null;
	return (
		<Card gap="none" padding="none" {...rest}>
			{rows.map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 ? <Divider /> : null}
					{row}
				</Fragment>
			))}
		</Card>
	);
}
