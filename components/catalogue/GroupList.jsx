/** A product's groups of options and add-ons. */
import { ruleOf } from "@awning/core/catalogue/choices.js";
import { isZero } from "@awning/core/base/decimal.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useListEditing } from "../../hooks/catalogue/useListEditing.js";
import { plural } from "../../utils/format.js";
import { AddButton, Divider, ListRow, Stack, Text } from "../ui/index.js";
import GroupSheet from "./GroupSheet.jsx";

export default function GroupList({ control, productId }) {
	const format = useFormat();
	const { entries, isFull, sheet, edit, add } = useListEditing(control, "modifierGroups");
	const priced = ({ name, price }) => (isZero(price) ? name : `${name} +${format.money(price)}`);
	return (
		<>
			{entries.map((group) => (
				<Stack key={group.id} gap="none">
					<ListRow
						title={group.name}
						subtitle={`${ruleOf(group)}: ${group.options.map(priced).join(", ")}`}
						onPress={() => edit(group)}
					>
						{group.sharedWith.length > 0 ? (
							<Text variant="caption" tone="accent">
								Shared with {plural(group.sharedWith.length, "other product")}
							</Text>
						) : null}
					</ListRow>
					<Divider />
				</Stack>
			))}
			<Stack padding="lg">
				<AddButton label="Add a group" disabled={isFull} onPress={add} />
			</Stack>
			{sheet ? <GroupSheet {...sheet} productId={productId} /> : null}
		</>
	);
}
