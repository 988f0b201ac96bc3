/** The head of an item's page: what is on hand, what it costs, and its level at each location. */
import { isCostOnly } from "@awning/core/catalogue/finishedItems.js";
import { t } from "@awning/core/language/messages.js";
import { ITEM_KINDS } from "@awning/core/stock/stock.js";
import { pricePer } from "@awning/core/catalogue/units.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { Card, Divider, LedgerRow, Row, SectionLabel, Stack, Text } from "../ui/index.js";
import StockFlag from "./StockFlag.jsx";
import { costEach } from "./wording.js";

// A name longer than this may be cut short in the header, so the card spells it out.
const FITS_HEADER = 16;

export default function ItemSummary({ item, detail: { qty, unitCost, worth, levels, recipe } }) {
	const format = useFormat();
	const { location } = useLocation();
	const amount = (value) => format.qty(value, item.unit);
	const costOf = (measure) => (unitCost ? format.money(pricePer(item, unitCost, measure)) : "–");
	return (
		<>
			<Card gap="md">
				<Stack gap="none">
					<Text variant="overline" tone="secondary">
						{ITEM_KINDS[item.kind].name}
					</Text>
					{item.name.length > FITS_HEADER ? <Text variant="subtitle">{item.name}</Text> : null}
					<Text variant="hero" fit>
						{isCostOnly(item) ? t("stock.notCounted") : amount(qty)}
					</Text>
					<Row justify="between" wrap>
						<Text variant="caption" tone="secondary">
							{isCostOnly(item)
								? t("stock.item.countToStart")
								: t("stock.item.onHandAt", { location: location.name })}
						</Text>
						<StockFlag item={item} qty={qty} />
					</Row>
				</Stack>
				<Divider />
				<Stack gap="xs">
					<LedgerRow
						label={t("stock.item.unitCost")}
						hint={recipe ? t("stock.item.fromRecipe") : undefined}
						value={costEach(format, unitCost, item)}
					/>
					{item.packs.map(({ name, qty: size }) => (
						<LedgerRow
							key={name}
							label={t("stock.item.onePack", { pack: name })}
							hint={amount(size)}
							value={costOf(name)}
						/>
					))}
					<LedgerRow label={t("screens.stockValue")} value={unitCost ? format.money(worth) : "–"} />
					<LedgerRow
						label={t("stock.item.lowStockLevel")}
						value={
							item.lowStockLevel === null ? t("stock.item.notSet") : amount(item.lowStockLevel)
						}
					/>
				</Stack>
			</Card>
			{levels.length > 1 && !isCostOnly(item) ? (
				<Stack gap="sm">
					<SectionLabel>{t("stock.item.byLocation")}</SectionLabel>
					<Card gap="xs" role="group" aria-label={t("stock.item.byLocation")}>
						{levels.map((level) => (
							<LedgerRow key={level.id} label={level.name} value={amount(level.qty)} />
						))}
					</Card>
				</Stack>
			) : null}
		</>
	);
}
