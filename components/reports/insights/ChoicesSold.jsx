/** Sales by variant, and add-ons. Each shows only for a period in which some sold. */
import { useMemo } from "react";
import { t } from "@awning/core/language/messages.js";
import { addOnsSold, salesBySize } from "@awning/core/reports/breakdowns.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { dotted } from "../../../utils/format.js";
import Bars from "./Bars.jsx";
import SalesBars from "./SalesBars.jsx";
import Section from "./Section.jsx";

function leftOutWords({ sales, share }, { money, percent }) {
	return share > 0
		? t("reports.leftOut.share", { amount: money(sales), percent: percent(share) })
		: t("reports.leftOut.amount", { amount: money(sales) });
}

export default function ChoicesSold({ totals }) {
	const records = useRecords("product");
	const format = useFormat();
	const sizes = useMemo(() => salesBySize(records, totals), [records, totals]);
	const addOns = useMemo(() => addOnsSold(records, totals), [records, totals]);
	const noteOn = ({ uncovered }, why) => uncovered && `${leftOutWords(uncovered, format)} ${why}`;
	const addOnNotes = [
		noteOn(addOns, t("reports.addOns.imported")),
		addOns.removedQty > 0 && t("reports.addOns.removed", { qty: format.number(addOns.removedQty) }),
	];
	return (
		<>
			{sizes.rows.length > 0 ? (
				<Section title={t("reports.variants.title")}>
					<SalesBars
						label={t("reports.variants.title")}
						rows={sizes.rows.map((row) => ({ ...row, name: dotted([row.name, row.size]) }))}
						note={noteOn(sizes, t("reports.variants.none"))}
					/>
				</Section>
			) : null}
			{addOns.rows.length > 0 ? (
				<Section title={t("reports.addOns.title")}>
					<Bars
						label={t("reports.addOns.title")}
						rows={addOns.rows}
						figure="qty"
						describe={({ name, qty }) => ({
							label: name,
							text: t("reports.sold", { qty: Number(qty) }),
						})}
						note={addOnNotes.filter(Boolean).join(" ")}
					/>
				</Section>
			) : null}
		</>
	);
}
