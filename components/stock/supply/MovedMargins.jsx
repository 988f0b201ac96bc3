/** The products whose margins a purchase moved, furthest first. A sheet holds a long list. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { compare } from "@awning/core/base/decimal.js";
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

const TITLE = "Margins that moved";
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
			subtitle={`Cost ${print(costBefore)} → ${print(cost)}`}
			onPress={() => onOpen(productId)}
		>
			<Pill
				{...(compare(margin, marginBefore) < 0 ? FELL : ROSE)}
				label={`Margin ${format.percent(marginBefore)} → ${format.percent(margin)}`}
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

	if (margins.length === 0) return <Text tone="secondary">No product&apos;s margin moved.</Text>;
	return (
		<Stack gap="sm">
			<SectionLabel>{TITLE}</SectionLabel>
			<RowGroup>
				{margins.slice(0, MOST_LISTED).map((row) => (
					<MarginRow key={row.id} row={row} onOpen={openProduct} />
				))}
			</RowGroup>
			{margins.length > MOST_LISTED ? (
				<Button
					compact
					variant="secondary"
					label={`See all ${margins.length}`}
					onPress={() => setOpen(true)}
				/>
			) : null}
			<Text variant="caption" tone="muted">
				Worked out with the menu as it is now. Tap a product to change its price.
			</Text>
			{isOpen ? (
				<Sheet title={TITLE} scroll={false} padded={false} onClose={() => setOpen(false)}>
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
