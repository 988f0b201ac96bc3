/** What each deal and saved discount took off. */
import { discountsByName } from "@awning/core/reports/breakdowns.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { dotted, plural } from "../../../utils/format.js";
import { LedgerRow, Text } from "../../ui/index.js";
import Section from "./Section.jsx";

export default function DiscountsGiven({ totals }) {
	const format = useFormat();
	const rows = discountsByName(totals);
	if (rows.length === 0) return null;
	return (
		<Section title="Deals and discounts">
			{rows.map(({ id, name, isDeal, orders, amount }) => (
				<LedgerRow
					key={id}
					label={name}
					hint={dotted([isDeal ? "Deal" : "Discount", plural(Number(orders), "order")])}
					value={format.money(amount)}
					tone="success"
				/>
			))}
			<Text variant="caption" tone="secondary">
				This is what each took off, before refunds and without tax.
			</Text>
		</Section>
	);
}
