/** One change in the outbox, in words: what it was, when, and why it was turned down if it was. */
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { commandLabel } from "@awning/core/sync/commands.js";
import * as field from "@awning/core/base/fields.js";
import { SELL_COMMAND } from "@awning/core/sales/commands/sell.js";
import { summarizeSale } from "@awning/core/sync/heldSummaries.js";
import { messageOf } from "@awning/core/language/stored.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useSynced } from "../../hooks/data/useRecords.js";
import { dotted } from "../../utils/format.js";
import { IconButton, ListRow, Text } from "../ui/index.js";

const LOOKS = translated({
	waiting: { icon: "time-outline", tone: "warning" },
	held: { icon: "hand-left-outline", tone: "info", verdict: phrase("sync.verdict.held") },
	dismissed: {
		icon: "close-circle-outline",
		tone: "error",
		verdict: phrase("sync.verdict.dismissed"),
	},
	refused: { icon: "close-circle-outline", tone: "error", verdict: phrase("sync.verdict.refused") },
});

function subjectOf(records, { name, number, orderId, itemId, productId }) {
	const named = records.get("item", itemId) ?? records.get("product", productId);
	return name ?? number ?? records.get("order", orderId)?.number ?? named?.name;
}

function amountOf({ type, payload }, format) {
	const amount =
		type === SELL_COMMAND
			? summarizeSale(payload)?.total
			: field.amount.safeParse(payload.amount).data;
	return amount && format.money(amount, payload.currency);
}

/** A refund is refused after the money may have been handed over, so the books need telling. */
function adviceOn({ type, payload }, { givenBack }, amount) {
	if (type !== "order.refund") return "";
	if (!givenBack)
		return amount ? t("sync.refund.amountHandedBack", { amount }) : t("sync.refund.handedBack");
	if (payload.method !== "cash") return t("sync.refund.checkPaidTwice");
	return amount ? t("sync.refund.amountPaidTwice", { amount }) : t("sync.refund.paidTwice");
}

export default function CommandRow({ command, status = "waiting", error, onDismiss }) {
	const format = useFormat();
	const subject = useSynced(({ records }) => subjectOf(records, command.payload));
	const amount = amountOf(command, format);
	const advice = status === "refused" && adviceOn(command, error, amount);
	const title = dotted([commandLabel(command.type), subject, amount]);
	const { icon, tone, verdict } = LOOKS[status];
	return (
		<ListRow
			icon={icon}
			tone={tone}
			title={title}
			subtitle={command.createdAt && format.moment(command.createdAt)}
			trailing={
				error ? (
					<IconButton
						removesRow
						icon="close"
						label={t("sync.dismissRow", { title })}
						onPress={onDismiss}
					/>
				) : null
			}
		>
			{error ? (
				<Text variant="caption" tone={tone}>
					{verdict} {messageOf(error)}
				</Text>
			) : null}
			{advice ? <Text variant="caption">{advice}</Text> : null}
		</ListRow>
	);
}
