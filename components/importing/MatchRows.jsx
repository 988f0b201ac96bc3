/** A product, ingredient or recipe in a preview: its figure, and what saving it would do. */
import { pricePer, BULK_UNITS } from "@awning/core/catalogue/units.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { dotted } from "../../utils/format.js";
import { ListRow, Pill, Stack, Text } from "../ui/index.js";
import { describeRow } from "./wording.js";

const OUTCOMES = {
	added: { label: "New", tone: "success" },
	restored: { label: "Restored", tone: "info" },
	updated: { label: "Updated", tone: "info" },
	unchanged: { label: "No change", tone: "muted" },
};
const LINES_SHOWN = 6;

function MatchRow({ outcome, figure, figureBefore, notes, children, ...row }) {
	const { label, tone } = OUTCOMES[outcome];
	const hasMoved = outcome === "updated" && figureBefore && figureBefore !== figure;
	const note = notes.filter(Boolean).join(" ");
	const trailing = (
		<Stack gap="none" align="end">
			<Text variant="strong">{figure}</Text>
			<Text variant="caption" tone={tone}>
				{hasMoved ? `Was ${figureBefore}` : label}
			</Text>
		</Stack>
	);
	return (
		<ListRow {...row} trailing={trailing}>
			{children}
			{note ? (
				<Text variant="caption" tone="info">
					{note}
				</Text>
			) : null}
		</ListRow>
	);
}

function ProductRow({ match: { row, product, namesake, outcome, keepsRecipeCost } }) {
	const format = useFormat();
	const cost = row.cost && !keepsRecipeCost && `Costs ${format.unitCost(row.cost)}`;
	const elsewhere = namesake?.category
		? `Your menu has this name under ${namesake.category}.`
		: "Your menu has this name with no category.";
	return (
		<MatchRow
			title={row.name}
			subtitle={dotted([
				describeRow(row, format),
				cost,
				row.tax && `${row.tax.name} ${format.number(row.tax.percent)}%`,
			])}
			outcome={outcome}
			figure={format.money(row.price)}
			figureBefore={product && format.money(product.basePrice)}
			notes={[namesake && elsewhere, keepsRecipeCost && "Its cost still comes from its recipe."]}
		>
			{row.asksPrice ? <Pill label="Price is asked" /> : null}
			{row.weightUnit || row.isWeighed ? <Pill label="By weight" /> : null}
			{row.offSale ? <Pill label="Off sale" /> : null}
		</MatchRow>
	);
}

function IngredientRow({ match: { row, item, changes, outcome, keepsStock } }) {
	const format = useFormat();
	const counted = item ?? { unit: row.unit, packs: [] };
	const measure = BULK_UNITS[counted.unit] ?? counted.unit;
	const priceOf = (unitCost) =>
		unitCost ? `${format.unitCost(pricePer(counted, unitCost, measure))}/${measure}` : null;
	const stock = changes.stock && `${format.qty(changes.stock, counted.unit)} in stock`;
	return (
		<MatchRow
			title={row.name}
			subtitle={stock}
			outcome={outcome}
			figure={priceOf(changes.unitCost ?? item?.unitCost) ?? "No price"}
			figureBefore={priceOf(item?.unitCost)}
			notes={[keepsStock && "Its stock stays as it is. Count it to change that."]}
		/>
	);
}

function RecipeRow({ match }) {
	const format = useFormat();
	const { row, item, isNew, product, variant, outcome, cost, costBefore, endsPlainCost } = match;
	const perUnit = (amount) => `${format.unitCost(amount)}/${item?.unit ?? "pc"}`;
	const shown = row.lines.slice(0, LINES_SHOWN);
	const lines = dotted([
		...shown.map(({ ingredient, qty, unit }) =>
			`${ingredient} ${format.number(qty)}\u00a0${unit}`.trim(),
		),
		row.lines.length > shown.length && `${row.lines.length - shown.length} more`,
	]);
	const batch =
		row.yield !== "1" && `Makes ${format.qty(match.recipe.yield, item?.unit ?? "")}`.trim();
	return (
		<MatchRow
			title={dotted([(item ?? product).name, variant?.name])}
			subtitle={[lines, batch].filter(Boolean).join("\n")}
			outcome={outcome}
			figure={cost ? perUnit(cost) : "No cost yet"}
			figureBefore={costBefore && perUnit(costBefore)}
			notes={[
				isNew && "This adds a prepared item to your stock.",
				endsPlainCost && "This takes the place of its plain cost.",
			]}
		/>
	);
}

export const MATCH_ROWS = { items: ProductRow, ingredients: IngredientRow, recipes: RecipeRow };
