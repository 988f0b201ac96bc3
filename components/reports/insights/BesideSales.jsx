/** Money that was taken but isn't sales: tax by rate, and tips by method and by seller. */
import { t } from "@awning/core/language/messages.js";
import { taxByRate, tipsIn } from "@awning/core/reports/breakdowns.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { taxLedger, tipLedger } from "../../../src/documents/besideSales.js";
import { LedgerRow } from "../../ui/index.js";
import Section from "./Section.jsx";

export default function BesideSales({ totals }) {
	const records = useRecords("member");
	const format = useFormat();
	const ledgers = [
		[t("common.tax"), taxLedger(taxByRate(totals), format)],
		[t("common.tips"), tipLedger(tipsIn(records, totals), format)],
	];
	return ledgers
		.filter(([, rows]) => rows.length > 0)
		.map(([title, rows]) => (
			<Section key={title} title={title}>
				{rows.map((row, index) => (
					<LedgerRow key={index} {...row} />
				))}
			</Section>
		));
}
