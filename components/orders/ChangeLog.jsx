/** Who rang an order up, and who has changed it since, oldest first. */
import { PAY_METHODS } from "@awning/core/pricing.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecords } from "../../hooks/useRecords.js";
import { listLines } from "../../utils/receipt.js";
import { ListRow, RowSection, Text } from "../ui/index.js";

const whyAndStock = ({ reason, made }) =>
	`${reason} · ${made ? "Counted as waste" : "Back in stock"}`;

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
		const lines = entry.lines.map(({ index, qty }) => ({ ...order.lines[index], qty }));
		const method = PAY_METHODS[entry.method].toLowerCase();
		return {
			icon: "arrow-undo-outline",
			tone: "error",
			title: `Refunded ${money(entry.amount, order.currency)} by ${method}`,
			details: `${listLines(lines)}\n${whyAndStock(entry)}`,
		};
	},
};

export default function ChangeLog({ order }) {
	const [records, format] = [useRecords("member"), useFormat()];
	const entries = [{ type: "sale", memberId: order.staffId, at: order.createdAt }, ...order.log];
	return (
		<RowSection title="What happened">
			{entries.map((entry, index) => {
				const { details, ...row } = WORDS[entry.type](entry, order, format);
				const who = records.get("member", entry.memberId)?.name ?? "Former staff";
				return (
					<ListRow key={index} {...row} subtitle={`${who} · ${format.moment(entry.at)}`}>
						{details ? <Text variant="caption">{details}</Text> : null}
					</ListRow>
				);
			})}
		</RowSection>
	);
}
