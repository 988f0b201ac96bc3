/** An item's own recipe, the recipes and products that use it, and the ways to make and sell it. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { isCountedGood, isPerishable, ITEM_KINDS } from "@awning/core/stock/stock.js";
import { useCan } from "../../hooks/account/useBusiness.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { showFailure } from "../../hooks/forms/useAction.js";
import { send } from "../../src/stores/useSyncStore.js";
import { byName } from "../../utils/format.js";
import { ListRow, PickSheet, RowGroup, SectionLabel, Stack, SwitchRow, Text } from "../ui/index.js";

const MOST_SHOWN = 5;

function Making({ item, recipe, isSold }) {
	const navigation = useNavigation();
	const format = useFormat();
	const isOwner = useCan("owner");
	const { closedReason } = useLocation();
	const records = useRecords("item", "recipe");
	const setKeeps = (keeps) =>
		send("item.perishable", { itemId: item.id, perishable: !keeps }).catch(showFailure);
	const openRecipe = () => navigation.push("Recipe", { targetType: "item", targetId: item.id });
	return (
		<RowGroup>
			{recipe || (isOwner && ITEM_KINDS[item.kind].isMade) ? (
				<ListRow
					icon="restaurant-outline"
					title={recipe ? t("common.recipe") : t("stock.uses.addRecipe")}
					subtitle={
						recipe
							? t("stock.uses.recipeSummary", {
									count: recipe.lines.length,
									qty: format.qty(recipe.yield, item.unit),
								})
							: t("stock.uses.addRecipeHint")
					}
					onPress={isOwner ? openRecipe : undefined}
				/>
			) : null}
			{recipe && !item.archived && !closedReason ? (
				<ListRow
					icon="flame-outline"
					title={t("stock.uses.makeBatch")}
					subtitle={t("stock.uses.makeBatchHint")}
					onPress={() => navigation.push("Production", { itemId: item.id })}
				/>
			) : null}
			{isOwner && isCountedGood(item) ? (
				<SwitchRow
					icon="time-outline"
					label={t("stock.uses.keeps")}
					hint={t("stock.uses.keepsHint")}
					value={!isPerishable(records, item.id)}
					onChange={setKeeps}
				/>
			) : null}
			{isOwner && item.kind === "finished" && !item.archived && !isSold ? (
				<ListRow
					icon="pricetag-outline"
					title={t("stock.uses.sell")}
					subtitle={t("stock.uses.sellHint")}
					onPress={() => navigation.push("Product", { itemId: item.id })}
				/>
			) : null}
		</RowGroup>
	);
}

export default function ItemUses({ item, detail: { recipe, users, isSold } }) {
	const navigation = useNavigation();
	const isOwner = useCan("owner");
	const [showsAll, setShowsAll] = useState(false);
	const options = [...users].sort(byName).map(({ kind, id, name }) => ({
		value: id,
		label: name,
		subtitle: kind === "product" ? t("stock.uses.onMenu") : t("stock.uses.madeAhead"),
		disabled: kind === "product" && !isOwner,
	}));
	function open(id) {
		if (users.find((user) => user.id === id).kind === "item")
			navigation.push("Item", { itemId: id });
		else navigation.push("Product", { productId: id });
	}
	const seeAll = {
		label: t("stock.seeAllCount", { count: users.length }),
		onPress: () => setShowsAll(true),
	};
	return (
		<>
			<Making item={item} recipe={recipe} isSold={isSold} />
			<Stack gap="sm">
				<SectionLabel action={users.length > MOST_SHOWN ? seeAll : undefined}>
					{t("stock.uses.title")}
				</SectionLabel>
				{users.length === 0 ? <Text tone="secondary">{t("stock.uses.none")}</Text> : null}
				<RowGroup>
					{options.slice(0, MOST_SHOWN).map(({ value, label, subtitle, disabled }) => (
						<ListRow
							key={value}
							title={label}
							subtitle={subtitle}
							onPress={disabled ? undefined : () => open(value)}
						/>
					))}
				</RowGroup>
			</Stack>
			{showsAll ? (
				<PickSheet
					asLinks
					title={t("stock.uses.title")}
					options={options}
					onPick={open}
					onClose={() => setShowsAll(false)}
				/>
			) : null}
		</>
	);
}
