/** What a day's profit counts, or leaves out, that the figures above it don't show. */
import { negate } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { Text } from "../../ui/index.js";

export default function ProfitNotes({ summary: { writtenOff, depositsKept, cashOut } }) {
	const { money } = useFormat();
	const notes = [
		writtenOff > 0 && t("home.profit.writtenOff", { amount: money(writtenOff) }),
		writtenOff < 0 && t("home.profit.recovered", { amount: money(negate(writtenOff)) }),
		depositsKept > 0 && t("home.profit.depositsKept", { amount: money(depositsKept) }),
		depositsKept < 0 && t("home.profit.depositsReturned", { amount: money(negate(depositsKept)) }),
		cashOut > 0 && t("home.profit.stockBought", { amount: money(cashOut) }),
	];
	return notes.filter(Boolean).map((note) => (
		<Text key={note} variant="caption" tone="muted">
			{note}
		</Text>
	));
}
