/** One held sale or change: who made it, when and where, why it waits, and what is held with it. */
import { COMMANDS } from "@awning/core/sync/commands.js";
import { laterChanges } from "@awning/core/sync/heldSummaries.js";
import { ORDER_STATUSES } from "@awning/core/sales/orders.js";
import { methodNames, paymentsOf } from "@awning/core/sales/payments.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { dotted } from "../../utils/format.js";
import { listLines, listPicks } from "../../src/documents/receipt.js";
import { Card, Divider, Icon, LedgerRow, Row, Stack, Text } from "../ui/index.js";

const CHANGE_WORDS = {
	"order.status": ({ status }) => `Moved to ${ORDER_STATUSES[status].name}`,
	"order.method": (correction) => `Payment corrected to ${methodNames(paymentsOf(correction))}`,
	"order.void": ({ reason }) => `Voided: ${reason}`,
	"order.refund": ({ lines, reason }, sold) => `Refunded ${listPicks(sold, lines)}: ${reason}`,
	"cash.record": ({ note }) => note || "No note",
	"cash.correct": ({ amount }, sold, { money }) => `Corrected to ${money(amount)}`,
};

function Contents({ held }) {
	const format = useFormat();
	const { lines, backdatedTo } = held.sale ?? held.change;
	const changes = laterChanges(held);
	return (
		<Stack gap="xs">
			{lines.map((line, index) => (
				<Text key={index}>{listLines([line])}</Text>
			))}
			{backdatedTo ? (
				<Text variant="caption" tone="secondary">
					Backdated to {format.moment(Math.min(backdatedTo, held.at))}
				</Text>
			) : null}
			{changes.map(({ id, type, createdAt, payload }) => (
				<Row key={id} gap="xs" align="start">
					<Icon name="return-down-forward" size={16} tone="secondary" />
					<Text variant="caption" tone="secondary" grow>
						{format.time(createdAt)} ·{" "}
						{CHANGE_WORDS[type]?.(payload, lines, format) ?? COMMANDS[type].label}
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
