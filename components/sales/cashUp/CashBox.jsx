/** What the cash box should hold, how the count compares, and how that figure comes about. */
import { isNegative, isZero, negate } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { whyCashEntryIsLocked } from "@awning/core/sales/cashUp.js";
import { useMember, useToday } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { Button, Card, Divider, LedgerRow, Notice, Row, Stack, Text } from "../../ui/index.js";

function countWords({ amount, at, moved }, { money, time }) {
	if (isZero(moved)) return t("cashUp.counted", { amount: money(amount) });
	return isNegative(moved)
		? t("cashUp.countedThenOut", {
				amount: money(amount),
				time: time(at),
				moved: money(negate(moved)),
			})
		: t("cashUp.countedThenIn", { amount: money(amount), time: time(at), moved: money(moved) });
}

/** `onEdit` takes an entry, or the kind of a new one. It is null where nothing can be recorded. */
export default function CashBox({ figures: { box, entries }, report, location, onEdit }) {
	const format = useFormat();
	const member = useMember();
	const today = useToday();
	const { verdict } = report;
	const float = entries.find(({ kind }) => kind === "float");
	const count = entries.find(({ kind }) => kind === "count");
	const isFloatLocked = float && whyCashEntryIsLocked(float, member, today);
	const action = (label, entry) => (
		<Button grow compact variant="secondary" label={label} onPress={() => onEdit(entry)} />
	);
	return (
		<Stack gap="sm">
			<Card role="group" aria-label={t("cashUp.box")} gap="md">
				<Stack accessible gap="none">
					<Text variant="overline" tone="secondary" lines={2}>
						{t("cashUp.expectedAt", { location: location.name })}
					</Text>
					<Text variant="hero" tone="accent" fit>
						{format.money(box.expected)}
					</Text>
				</Stack>
				{verdict ? (
					<Notice
						tone={verdict.tone}
						icon={verdict.icon}
						title={verdict.label}
						message={countWords(count, format)}
					/>
				) : null}
				<Divider />
				<Stack gap="xs">
					{report.box.map((row) => (
						<LedgerRow key={row.label} {...row} />
					))}
				</Stack>
			</Card>
			{onEdit ? (
				<Row wrap>
					{isFloatLocked
						? null
						: action(
								float ? t("cashUp.float.edit") : t("cashUp.float.set"),
								float ?? { kind: "float" },
							)}
					{action(t("cashUp.paidIn.action"), { kind: "paidIn" })}
					{action(t("cashUp.paidOut.action"), { kind: "paidOut" })}
				</Row>
			) : null}
		</Stack>
	);
}
