/** The head of an item's page: what is on hand, what it costs, and its level at each location. */
import { isCostOnly } from "@awning/core/catalogue/finishedItems.js";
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
						{isCostOnly(item) ? "Not counted" : amount(qty)}
					</Text>
					<Row justify="between" wrap>
						<Text variant="caption" tone="secondary">
							{isCostOnly(item)
								? "Count it to start keeping its stock."
								: `On hand at ${location.name}`}
						</Text>
						<StockFlag item={item} qty={qty} />
					</Row>
				</Stack>
				<Divider />
				<Stack gap="xs">
					<LedgerRow
						label="Unit cost"
						hint={recipe ? "From its recipe" : undefined}
						value={costEach(format, unitCost, item)}
					/>
					{item.packs.map(({ name, qty: size }) => (
						<LedgerRow key={name} label={`One ${name}`} hint={amount(size)} value={costOf(name)} />
					))}
					<LedgerRow label="Stock value" value={unitCost ? format.money(worth) : "–"} />
					<LedgerRow
						label="Low-stock level"
						value={item.lowStockLevel === null ? "Not set" : amount(item.lowStockLevel)}
					/>
				</Stack>
			</Card>
			{levels.length > 1 && !isCostOnly(item) ? (
				<Stack gap="sm">
					<SectionLabel>By location</SectionLabel>
					<Card gap="xs" role="group" aria-label="By location">
						{levels.map((level) => (
							<LedgerRow key={level.id} label={level.name} value={amount(level.qty)} />
						))}
					</Card>
				</Stack>
			) : null}
		</>
	);
}
