/** What a day's profit counts, or leaves out, that the figures above it don't show. */
import { negate } from "@awning/core/base/decimal.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { Text } from "../../ui/index.js";

export default function ProfitNotes({ summary: { writtenOff, depositsKept, cashOut } }) {
	const { money } = useFormat();
	const notes = [
		writtenOff > 0 && `Profit is after ${money(writtenOff)} of debts written off.`,
		writtenOff < 0 && `Profit includes ${money(negate(writtenOff))} that had been written off.`,
		depositsKept > 0 && `Profit includes ${money(depositsKept)} of deposits kept.`,
		depositsKept < 0 && `Profit is after ${money(negate(depositsKept))} of kept deposits returned.`,
		cashOut > 0 && `Stock bought: ${money(cashOut)}, counted as it's used.`,
	];
	return notes.filter(Boolean).map((note) => (
		<Text key={note} variant="caption" tone="muted">
			{note}
		</Text>
	));
}
