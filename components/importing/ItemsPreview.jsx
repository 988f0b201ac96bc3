/** What an items file would add to the menu, and which prices it would change. */
import { useFormat } from "../../hooks/data/useFormat.js";
import { FigureStrip, ListRow, Stack, Text } from "../ui/index.js";
import PreviewList from "./PreviewList.jsx";
import { counted, describeRow } from "./wording.js";

const OUTCOMES = {
	added: { label: "New", tone: "success" },
	restored: { label: "Restored", tone: "info" },
	updated: { label: "Updated", tone: "info" },
	unchanged: { label: "No change", tone: "muted" },
};

function MatchRow({ match: { row, product, outcome } }) {
	const format = useFormat();
	const { label, tone } = OUTCOMES[outcome];
	const isRepriced = outcome === "updated" && product.basePrice !== row.price;
	const trailing = (
		<Stack gap="none" align="end">
			<Text variant="strong">{format.money(row.price)}</Text>
			<Text variant="caption" tone={tone}>
				{isRepriced ? `Was ${format.money(product.basePrice)}` : label}
			</Text>
		</Stack>
	);
	return <ListRow title={row.name} subtitle={describeRow(row, format)} trailing={trailing} />;
}

export default function ItemsPreview({ flow }) {
	const format = useFormat();
	const { matches, counts } = flow.preview;
	const changes = matches.length - counts.unchanged;
	const label =
		changes > 0 ? `Import ${counted(format, changes, "product")}` : "Already up to date";
	return (
		<PreviewList
			flow={flow}
			listName="Products"
			data={matches}
			renderItem={({ item }) => <MatchRow match={item} />}
			action={{ label, disabled: changes === 0 }}
		>
			<FigureStrip
				figures={[
					{ label: "New", value: format.number(counts.added) },
					{ label: "Updated", value: format.number(counts.updated + counts.restored) },
					{ label: "No change", value: format.number(counts.unchanged) },
				]}
			/>
		</PreviewList>
	);
}
