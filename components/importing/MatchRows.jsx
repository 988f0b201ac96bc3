/** A product, ingredient or recipe in a preview: its figure, and what saving it would do. */
import { pricePer, BULK_UNITS, shownUnit } from "@awning/core/catalogue/units.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { dotted } from "../../utils/format.js";
import { ListRow, Pill, Stack, Text } from "../ui/index.js";
import { describeRow } from "./wording.js";

const OUTCOMES = translated({
	added: { label: phrase("importing.outcome.added"), tone: "success" },
	restored: { label: phrase("importing.outcome.restored"), tone: "info" },
	updated: { label: phrase("importing.outcome.updated"), tone: "info" },
	unchanged: { label: phrase("importing.outcome.unchanged"), tone: "muted" },
});
const LINES_SHOWN = 6;

function MatchRow({ outcome, figure, figureBefore, notes, children, ...row }) {
	const { label, tone } = OUTCOMES[outcome];
	const hasMoved = outcome === "updated" && figureBefore && figureBefore !== figure;
	const note = notes.filter(Boolean).join(" ");
	const trailing = (
		<Stack gap="none" align="end">
			<Text variant="strong">{figure}</Text>
			<Text variant="caption" tone={tone}>
				{hasMoved ? t("importing.preview.was", { figure: figureBefore }) : label}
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
	const cost =
		row.cost &&
		!keepsRecipeCost &&
		t("importing.preview.costs", { cost: format.unitCost(row.cost) });
	const elsewhere = namesake?.category
		? t("importing.preview.inOtherCategory", { category: namesake.category })
		: t("importing.preview.withNoCategory");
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
			notes={[namesake && elsewhere, keepsRecipeCost && t("importing.preview.keepsRecipeCost")]}
		>
			{row.asksPrice ? <Pill label={t("importing.preview.asksPrice")} /> : null}
			{row.weightUnit || row.isWeighed ? <Pill label={t("importing.preview.byWeight")} /> : null}
			{row.offSale ? <Pill label={t("importing.preview.offSale")} /> : null}
		</MatchRow>
	);
}

function IngredientRow({ match: { row, item, changes, outcome, keepsStock } }) {
	const format = useFormat();
	const counted = item ?? { unit: row.unit, packs: [] };
	const measure = BULK_UNITS[counted.unit] ?? counted.unit;
	const priceOf = (unitCost) =>
		unitCost
			? `${format.unitCost(pricePer(counted, unitCost, measure))}/${shownUnit(measure)}`
			: null;
	const stock =
		changes.stock &&
		t("importing.preview.inStock", { amount: format.qty(changes.stock, counted.unit) });
	return (
		<MatchRow
			title={row.name}
			subtitle={stock}
			outcome={outcome}
			figure={priceOf(changes.unitCost ?? item?.unitCost) ?? t("importing.preview.noPrice")}
			figureBefore={priceOf(item?.unitCost)}
			notes={[keepsStock && t("importing.preview.keepsStock")]}
		/>
	);
}

function RecipeRow({ match }) {
	const format = useFormat();
	const { row, item, isNew, product, variant, outcome, cost, costBefore, endsPlainCost } = match;
	const perUnit = (amount) => `${format.unitCost(amount)}/${shownUnit(item?.unit ?? "pc")}`;
	const shown = row.lines.slice(0, LINES_SHOWN);
	const lines = dotted([
		...shown.map(({ ingredient, qty, unit }) =>
			`${ingredient} ${format.number(qty)}\u00a0${shownUnit(unit)}`.trim(),
		),
		row.lines.length > shown.length &&
			t("importing.preview.more", { count: row.lines.length - shown.length }),
	]);
	const batch =
		row.yield !== "1" &&
		t("importing.preview.makes", {
			amount: format.qty(match.recipe.yield, item?.unit ?? "").trim(),
		});
	return (
		<MatchRow
			title={dotted([(item ?? product).name, variant?.name])}
			subtitle={[lines, batch].filter(Boolean).join("\n")}
			outcome={outcome}
			figure={cost ? perUnit(cost) : t("common.noCostYet")}
			figureBefore={costBefore && perUnit(costBefore)}
			notes={[
				isNew && t("importing.preview.addsPrepared"),
				endsPlainCost && t("importing.preview.endsPlainCost"),
			]}
		/>
	);
}

export const MATCH_ROWS = { items: ProductRow, ingredients: IngredientRow, recipes: RecipeRow };
