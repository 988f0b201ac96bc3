/** Sales by variant, and add-ons. Each shows only for a period in which some sold. */
import { useMemo } from "react";
import { addOnsSold, salesBySize } from "@awning/core/reports/breakdowns.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { dotted } from "../../../utils/format.js";
import Bars from "./Bars.jsx";
import SalesBars from "./SalesBars.jsx";
import Section from "./Section.jsx";

function leftOutWords({ sales, share }, { money, percent }) {
	return share > 0
		? `This leaves out ${money(sales)}, or ${percent(share)} of the period's sales.`
		: `This leaves out ${money(sales)} of the period's sales.`;
}

export default function ChoicesSold({ totals }) {
	const records = useRecords("product");
	const format = useFormat();
	const sizes = useMemo(() => salesBySize(records, totals), [records, totals]);
	const addOns = useMemo(() => addOnsSold(records, totals), [records, totals]);
	const noteOn = ({ uncovered }, why) => uncovered && `${leftOutWords(uncovered, format)} ${why}`;
	const addOnNotes = [
		noteOn(addOns, "Imported sales don't name their add-ons."),
		addOns.removedQty > 0 &&
			`Options that are no longer on the menu aren't listed: ${format.number(addOns.removedQty)} sold.`,
	];
	return (
		<>
			{sizes.rows.length > 0 ? (
				<Section title="Sales by variant">
					<SalesBars
						label="Sales by variant"
						rows={sizes.rows.map((row) => ({ ...row, name: dotted([row.name, row.size]) }))}
						note={noteOn(sizes, "Those were sold or imported with no variant.")}
					/>
				</Section>
			) : null}
			{addOns.rows.length > 0 ? (
				<Section title="Add-ons sold">
					<Bars
						label="Add-ons sold"
						rows={addOns.rows}
						figure="qty"
						describe={({ name, qty }) => ({ label: name, text: `${format.number(qty)} sold` })}
						note={addOnNotes.filter(Boolean).join(" ")}
					/>
				</Section>
			) : null}
		</>
	);
}
