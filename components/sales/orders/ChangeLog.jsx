/** Who rang an order up, and who has changed it since, oldest first. */
import { PAY_METHODS } from "@awning/core/sales/pricing.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { listPicks } from "../../../src/documents/receipt.js";
import { ListRow, Pill, RowSection, Text } from "../../ui/index.js";

const whyAndStock = ({ reason, made }) =>
	`${reason} · ${made ? "Counted as waste" : "Back in stock"}`;

const UNDONE = { icon: "arrow-redo-outline", tone: "success" };

const WORDS = {
	sale: () => ({ icon: "receipt-outline", tone: "neutral", title: "Rung up" }),
	method: ({ from, to }) => ({
		icon: "swap-horizontal",
		tone: "info",
		title: `${PAY_METHODS[from]} corrected to ${PAY_METHODS[to].toLowerCase()}`,
	}),
	proof: ({ removed }) => ({
		icon: "image-outline",
		tone: "info",
		title: `Proof photo ${removed ? "removed" : "added"}`,
	}),
	void: (entry) => ({
		icon: "ban-outline",
		tone: "error",
		title: "Voided",
		details: whyAndStock(entry),
	}),
	refund(entry, order, { money }) {
		const method = PAY_METHODS[entry.method].toLowerCase();
		return {
			icon: "arrow-undo-outline",
			tone: "error",
			title: `Refunded ${money(entry.amount, order.currency)} by ${method}`,
			details: `${listPicks(order.lines, entry.lines)}\n${whyAndStock(entry)}`,
		};
	},
	undoVoid: () => ({ ...UNDONE, title: "Void undone" }),
	undoRefund({ undoes }, order, { money }) {
		const { amount } = order.log.find(({ id }) => id === undoes);
		return { ...UNDONE, title: `Refund of ${money(amount, order.currency)} undone` };
	},
};

export default function ChangeLog({ order }) {
	const records = useRecords("member");
	const format = useFormat();
	const entries = [{ type: "sale", memberId: order.staffId, at: order.createdAt }, ...order.log];
	return (
		<RowSection title="What happened">
			{entries.map((entry, index) => {
				const { details, ...row } = WORDS[entry.type](entry, order, format);
				const who = records.get("member", entry.memberId)?.name ?? "Former staff";
				const isUndone = order.log.some(({ undoes }) => undoes && undoes === entry.id);
				return (
					<ListRow
						key={index}
						{...row}
						tone={isUndone ? "neutral" : row.tone}
						subtitle={`${who} · ${format.moment(entry.at)}`}
					>
						{details ? <Text variant="caption">{details}</Text> : null}
						{isUndone ? <Pill label="Undone" /> : null}
					</ListRow>
				);
			})}
		</RowSection>
	);
}
