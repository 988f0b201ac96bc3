/** One piece of held work: who made it, when and where, why it waits, and what is held with it. */
import { businessDay } from "@awning/core/base/days.js";
import { shownUnit } from "@awning/core/catalogue/units.js";
import { t } from "@awning/core/language/messages.js";
import { laterChanges } from "@awning/core/sync/heldSummaries.js";
import { ORDER_STATUSES } from "@awning/core/sales/orders.js";
import { methodNames, paymentsOf } from "@awning/core/sales/payments.js";
import { sayStored } from "@awning/core/language/stored.js";
import { commandLabel } from "@awning/core/sync/commands.js";
import { useBusiness } from "../../hooks/account/useBusiness.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { dotted, formatDay } from "../../utils/format.js";
import { listLines, listPicks } from "../../src/documents/receipt.js";
import { Card, Divider, Icon, LedgerRow, Row, Stack, Text } from "../ui/index.js";

const correctedAmount = ({ amount }, sold, { money }) =>
	t("sync.held.correctedTo", { amount: money(amount) });

/** A later change reads as its label, unless there is more to say. */
const CHANGE_WORDS = {
	"order.status": ({ status }) => t("sync.held.movedTo", { status: ORDER_STATUSES[status].name }),
	"order.method": (correction) =>
		t("sync.held.paymentCorrectedTo", { methods: methodNames(paymentsOf(correction)) }),
	"order.void": ({ reason }) => t("sync.held.voided", { reason }),
	"order.refund": ({ lines, reason }, sold) =>
		t("sync.held.refunded", { lines: listPicks(sold, lines), reason }),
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
		unitCost && `${format.unitCost(unitCost)} / ${shownUnit(unit)}`,
	]);
}

function Contents({ held }) {
	const format = useFormat();
	const business = useBusiness();
	const summary = held.sale ?? held.change;
	const { lines, was, day, backdatedTo } = summary;
	const note = sayStored(summary.notePhrase, summary.note);
	const changes = laterChanges(held);
	const caption = dotted([
		was && t("sync.oldAmount", { amount: format.money(was) }),
		day && day !== businessDay(held.at, business) && t("sync.forDay", { day: formatDay(day) }),
		backdatedTo &&
			t("sync.held.backdatedTo", { moment: format.moment(Math.min(backdatedTo, held.at)) }),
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
			{changes.map(({ id, type, createdAt, payload }) => (
				<Row key={id} gap="xs" align="start">
					<Icon name="return-down-forward" size={16} tone="secondary" />
					<Text variant="caption" tone="secondary" grow>
						{format.time(createdAt)} ·{" "}
						{CHANGE_WORDS[type]?.(payload, lines, format) ?? commandLabel(type)}
					</Text>
				</Row>
			))}
		</Stack>
	);
}

/** Its children are the buttons that decide on it. */
export default function HeldSaleCard({ held, children }) {
	const { change, memberId, at, reason, reasonPhrase } = held;
	const summary = held.sale ?? change;
	const format = useFormat();
	const member = useRecord("member", memberId);
	const location = useRecord("location", summary?.locationId);
	const work = dotted([change && sayStored(change.namePhrase, change.name), summary?.number]);
	const title = work
		? t("sync.held.workBy", { work, name: member.name })
		: t("sync.held.saleBy", { name: member.name });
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
			{summary ? <Contents held={held} /> : <Text tone="secondary">{t("sync.held.damaged")}</Text>}
			<Row gap="sm" align="start">
				<Icon name="hand-left-outline" size={16} tone="warning" />
				<Text variant="label" tone="warning" grow>
					{sayStored(reasonPhrase, reason)}
				</Text>
			</Row>
			{children}
		</Card>
	);
}
