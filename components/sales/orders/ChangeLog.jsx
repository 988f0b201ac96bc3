/** Who rang an order up, and who has changed it since, oldest first. */
import { methodNames, returnedBy } from "@awning/core/sales/payments.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { listPicks } from "../../../src/documents/receipt.js";
import { methodsInWords, moneyByMethod } from "../../../src/documents/receiptMoney.js";
import { ListRow, Pill, RowSection, Text } from "../../ui/index.js";

const whyAndStock = ({ reason, made }) =>
	`${reason} · ${made ? "Counted as waste" : "Back in stock"}`;

const UNDONE = { icon: "arrow-redo-outline", tone: "success" };

const WORDS = {
	sale: () => ({ icon: "receipt-outline", tone: "neutral", title: "Rung up" }),
	method({ from, to, before = [{ kind: from }], after = [{ kind: to }] }, order, format) {
		const look = { icon: "swap-horizontal", tone: "info" };
		if (methodNames(before) !== methodNames(after)) {
			return { ...look, title: `${methodNames(before)} corrected to ${methodsInWords(after)}` };
		}
		const was = moneyByMethod(before, (amount) => format.money(amount, order.currency));
		return { ...look, title: "Payment corrected", details: `It was ${was}.` };
	},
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
	refund(entry, order, format) {
		const money = (amount) => format.money(amount, order.currency);
		const returned = moneyByMethod(returnedBy(entry), money);
		return {
			icon: "arrow-undo-outline",
			tone: "error",
			title: returned ? `Refunded ${returned}` : `${money(entry.amount)} taken off what is owed`,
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
