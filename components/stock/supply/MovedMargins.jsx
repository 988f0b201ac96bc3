/** The products whose margins a purchase moved, furthest first. A sheet holds a long list. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { compare } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import {
	Button,
	List,
	ListRow,
	Pill,
	RowGroup,
	SectionLabel,
	Sheet,
	Stack,
	Text,
} from "../../ui/index.js";

const MOST_LISTED = 3;
const FELL = { tone: "error", icon: "trending-down" };
const ROSE = { tone: "success", icon: "trending-up" };

function MarginRow({ row: { productId, name, cost, costBefore, margin, marginBefore }, onOpen }) {
	const format = useFormat();
	// More decimals are shown when both costs would round to the same amount.
	const print = format.money(costBefore) === format.money(cost) ? format.unitCost : format.money;
	return (
		<ListRow
			title={name}
			subtitle={t("supply.margins.cost", { before: print(costBefore), after: print(cost) })}
			onPress={() => onOpen(productId)}
		>
			<Pill
				{...(compare(margin, marginBefore) < 0 ? FELL : ROSE)}
				label={t("supply.margins.margin", {
					before: format.percent(marginBefore),
					after: format.percent(margin),
				})}
			/>
		</ListRow>
	);
}

export default function MovedMargins({ margins }) {
	const navigation = useNavigation();
	const [isOpen, setOpen] = useState(false);
	function openProduct(productId) {
		setOpen(false);
		navigation.push("Product", { productId });
	}

	if (margins.length === 0) return <Text tone="secondary">{t("supply.margins.none")}</Text>;
	return (
		<Stack gap="sm">
			<SectionLabel>{t("supply.margins.title")}</SectionLabel>
			<RowGroup>
				{margins.slice(0, MOST_LISTED).map((row) => (
					<MarginRow key={row.id} row={row} onOpen={openProduct} />
				))}
			</RowGroup>
			{margins.length > MOST_LISTED ? (
				<Button
					compact
					variant="secondary"
					label={t("stock.seeAllCount", { count: margins.length })}
					onPress={() => setOpen(true)}
				/>
			) : null}
			<Text variant="caption" tone="muted">
				{t("supply.margins.explanation")}
			</Text>
			{isOpen ? (
				<Sheet
					title={t("supply.margins.title")}
					scroll={false}
					padded={false}
					onClose={() => setOpen(false)}
				>
					<List
						grouped
						data={margins}
						initialNumToRender={7}
						renderItem={({ item }) => <MarginRow row={item} onOpen={openProduct} />}
					/>
				</Sheet>
			) : null}
		</Stack>
	);
}
