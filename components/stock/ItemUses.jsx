/** An item's own recipe, the recipes and products that use it, and the ways to make and sell it. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { isCountedGood, isPerishable, ITEM_KINDS } from "@awning/core/stock/stock.js";
import { useCan } from "../../hooks/account/useBusiness.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { showFailure } from "../../hooks/forms/useAction.js";
import { send } from "../../src/stores/useSyncStore.js";
import { byName, plural } from "../../utils/format.js";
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
					title={recipe ? "Recipe" : "Add a recipe"}
					subtitle={
						recipe
							? `${plural(recipe.lines.length, "item")}, makes ${format.qty(recipe.yield, item.unit)}`
							: "If you make it yourself, to work out its cost"
					}
					onPress={isOwner ? openRecipe : undefined}
				/>
			) : null}
			{recipe && !item.archived && !closedReason ? (
				<ListRow
					icon="flame-outline"
					title="Make a batch"
					subtitle="Record it, and it goes into stock"
					onPress={() => navigation.push("Production", { itemId: item.id })}
				/>
			) : null}
			{isOwner && isCountedGood(item) ? (
				<SwitchRow
					icon="time-outline"
					label="Leftovers keep"
					hint="If not, they are waste at closing, and plans allow for that"
					value={!isPerishable(records, item.id)}
					onChange={setKeeps}
				/>
			) : null}
			{isOwner && item.kind === "finished" && !item.archived && !isSold ? (
				<ListRow
					icon="pricetag-outline"
					title="Sell as a product"
					subtitle="Each sale takes one from stock"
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
		subtitle: kind === "product" ? "On the menu" : "Made ahead",
		disabled: kind === "product" && !isOwner,
	}));
	function open(id) {
		if (users.find((user) => user.id === id).kind === "item")
			navigation.push("Item", { itemId: id });
		else navigation.push("Product", { productId: id });
	}
	const seeAll = { label: `See all ${users.length}`, onPress: () => setShowsAll(true) };
	return (
		<>
			<Making item={item} recipe={recipe} isSold={isSold} />
			<Stack gap="sm">
				<SectionLabel action={users.length > MOST_SHOWN ? seeAll : undefined}>Used in</SectionLabel>
				{users.length === 0 ? <Text tone="secondary">No recipe or product uses it.</Text> : null}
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
					title="Used in"
					options={options}
					onPick={open}
					onClose={() => setShowsAll(false)}
				/>
			) : null}
		</>
	);
}
