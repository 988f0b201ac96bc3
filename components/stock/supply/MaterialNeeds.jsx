/** What a run needs beside what is on hand, and what it costs. */
import { useFormat } from "../../../hooks/data/useFormat.js";
import { Card, Divider, LedgerRow, Pill, SectionLabel, Stack, Text } from "../../ui/index.js";

function Need({ item: { name, unit }, needed, held, short }) {
	const format = useFormat();
	return (
		<Stack gap="xs" role="group" aria-label={name}>
			<LedgerRow
				label={name}
				hint={`${format.qty(held, unit)} on hand`}
				value={format.qty(needed, unit)}
			/>
			{short === "0" ? null : (
				<Pill tone="error" icon="alert-circle-outline" label={`${format.qty(short, unit)} short`} />
			)}
		</Stack>
	);
}

export default function MaterialNeeds({ preview: { needs, cost }, deducts }) {
	const format = useFormat();
	return (
		<Stack gap="sm">
			<SectionLabel>Materials needed</SectionLabel>
			<Card padding="md">
				{needs.map((need) => (
					<Need key={need.item.id} {...need} />
				))}
				<Divider />
				<LedgerRow label="Cost of materials" value={format.money(cost)} tone="accent" />
			</Card>
			{deducts && needs.some(({ short }) => short !== "0") ? (
				<Text variant="caption" tone="secondary">
					You can still record this. What is short goes below zero until you buy or count it.
				</Text>
			) : null}
		</Stack>
	);
}
