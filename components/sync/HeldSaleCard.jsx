/** One piece of held work: who made it, when and where, why it waits, and what is held with it. */
import { businessDay } from "@awning/core/base/days.js";
import { laterChanges } from "@awning/core/sync/heldSummaries.js";
import { ORDER_STATUSES } from "@awning/core/sales/orders.js";
import { methodNames, paymentsOf } from "@awning/core/sales/payments.js";
import { useBusiness } from "../../hooks/account/useBusiness.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { dotted, formatDay } from "../../utils/format.js";
import { listLines, listPicks } from "../../src/documents/receipt.js";
import { Card, Divider, Icon, LedgerRow, Row, Stack, Text } from "../ui/index.js";

const correctedAmount = ({ amount }, sold, { money }) => `Corrected to ${money(amount)}`;

/** A later change reads as its label, unless there is more to say. */
const CHANGE_WORDS = {
	"order.status": ({ status }) => `Moved to ${ORDER_STATUSES[status].name}`,
	"order.method": (correction) => `Payment corrected to ${methodNames(paymentsOf(correction))}`,
	"order.void": ({ reason }) => `Voided: ${reason}`,
	"order.refund": ({ lines, reason }, sold) => `Refunded ${listPicks(sold, lines)}: ${reason}`,
	"cash.correct": correctedAmount,
	"expense.save": correctedAmount,
};

/** A line with a `unit` is stock, and any other was sold. */
function lineWords(line, format) {
	const { name, qty, unit, unitCost } = line;
	if (!unit) return listLines([line]);
	return dotted([
		name,
		qty && format.qty(qty, unit),
		unitCost && `${format.unitCost(unitCost)} / ${unit}`,
	]);
}

function Contents({ held }) {
	const format = useFormat();
	const business = useBusiness();
	const { lines, note, was, day, backdatedTo } = held.sale ?? held.change;
	const changes = laterChanges(held);
	const caption = dotted([
		was && `Was ${format.money(was)}`,
		day && day !== businessDay(held.at, business) && `For ${formatDay(day)}`,
		backdatedTo && `Backdated to ${format.moment(Math.min(backdatedTo, held.at))}`,
	]);
	if (lines.length + changes.length === 0 && !note && !caption) return null;
	return (
		<Stack gap="xs">
			{lines.map((line, index) => (
				<Text key={index}>{lineWords(line, format)}</Text>
			))}
			{note ? <Text tone={lines.length > 0 ? "secondary" : undefined}>{note}</Text> : null}
			{caption ? (
				<Text variant="caption" tone="secondary">
					{caption}
				</Text>
			) : null}
			{changes.map(({ id, type, definition, createdAt, payload }) => (
				<Row key={id} gap="xs" align="start">
					<Icon name="return-down-forward" size={16} tone="secondary" />
					<Text variant="caption" tone="secondary" grow>
						{format.time(createdAt)} ·{" "}
						{CHANGE_WORDS[type]?.(payload, lines, format) ?? definition.label}
					</Text>
				</Row>
			))}
		</Stack>
	);
}

/** Its children are the buttons that decide on it. */
export default function HeldSaleCard({ held, children }) {
	const { change, memberId, at, reason } = held;
	const summary = held.sale ?? change;
	const format = useFormat();
	const member = useRecord("member", memberId);
	const location = useRecord("location", summary?.locationId);
	const title = `${dotted([change?.name, summary?.number]) || "Sale"} by ${member.name}`;
	const facts = [
		format.moment(at),
		location?.name,
		summary?.payMethod && methodNames(paymentsOf(summary)),
	];
	return (
		<Card role="group" aria-label={title} gap="md">
			<Stack gap="none">
				<LedgerRow
					total
					label={title}
					value={summary?.total ? format.money(summary.total, summary.currency) : ""}
				/>
				<Text variant="caption" tone="secondary">
					{dotted(facts)}
				</Text>
			</Stack>
			<Divider />
			{summary ? (
				<Contents held={held} />
			) : (
				<Text tone="secondary">
					This sale arrived damaged. Ask what was sold, and ring it up again.
				</Text>
			)}
			<Row gap="sm" align="start">
				<Icon name="hand-left-outline" size={16} tone="warning" />
				<Text variant="label" tone="warning" grow>
					{reason}
				</Text>
			</Row>
			{children}
		</Card>
	);
}
