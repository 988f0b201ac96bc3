/** What the cash box should hold, how the count compares, and how that figure comes about. */
import { useFormat } from "../../../hooks/data/useFormat.js";
import { Button, Card, Divider, LedgerRow, Notice, Row, Stack, Text } from "../../ui/index.js";

/** `onEdit` takes an entry, or the kind of a new one. It is null where nothing can be recorded. */
export default function CashBox({ figures: { box, entries }, report, location, onEdit }) {
	const { money } = useFormat();
	const { verdict } = report;
	const float = entries.find(({ kind }) => kind === "float");
	const action = (label, entry) => (
		<Button grow compact variant="secondary" label={label} onPress={() => onEdit(entry)} />
	);
	return (
		<Stack gap="sm">
			<Card role="group" aria-label="Cash box" gap="md">
				<Stack accessible gap="none">
					<Text variant="overline" tone="secondary" lines={2}>
						Expected cash · {location.name}
					</Text>
					<Text variant="hero" tone="accent" fit>
						{money(box.expected)}
					</Text>
				</Stack>
				{verdict ? (
					<Notice
						tone={verdict.tone}
						icon={verdict.icon}
						title={verdict.label}
						message={`Counted ${money(box.counted)}`}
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
					{action(float ? "Edit float" : "Set float", float ?? { kind: "float" })}
					{action("Pay in", { kind: "paidIn" })}
					{action("Pay out", { kind: "paidOut" })}
				</Row>
			) : null}
		</Stack>
	);
}
