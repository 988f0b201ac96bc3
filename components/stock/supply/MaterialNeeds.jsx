/** What a run needs beside what is on hand, and what it costs. */
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { Card, Divider, LedgerRow, Pill, SectionLabel, Stack, Text } from "../../ui/index.js";

function Need({ item: { name, unit }, needed, held, short }) {
	const format = useFormat();
	return (
		<Stack gap="xs" role="group" aria-label={name}>
			<LedgerRow
				label={name}
				hint={t("stock.onHand", { amount: format.qty(held, unit) })}
				value={format.qty(needed, unit)}
			/>
			{short === "0" ? null : (
				<Pill
					tone="error"
					icon="alert-circle-outline"
					label={t("supply.short", { qty: format.qty(short, unit) })}
				/>
			)}
		</Stack>
	);
}

export default function MaterialNeeds({ preview: { needs, cost }, deducts }) {
	const format = useFormat();
	return (
		<Stack gap="sm">
			<SectionLabel>{t("supply.materials.needed")}</SectionLabel>
			<Card padding="md">
				{needs.map((need) => (
					<Need key={need.item.id} {...need} />
				))}
				<Divider />
				<LedgerRow label={t("supply.materials.cost")} value={format.money(cost)} tone="accent" />
			</Card>
			{deducts && needs.some(({ short }) => short !== "0") ? (
				<Text variant="caption" tone="secondary">
					{t("supply.materials.shortHint")}
				</Text>
			) : null}
		</Stack>
	);
}
