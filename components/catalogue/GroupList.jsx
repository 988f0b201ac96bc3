/** A product's groups of options and add-ons, its own or shared with others. */
import { useMemo, useState } from "react";
import { ruleOf } from "@awning/core/catalogue/choices.js";
import { isZero } from "@awning/core/base/decimal.js";
import { isSameName } from "@awning/core/base/fold.js";
import { groupsOnMenu, sharersOf } from "@awning/core/catalogue/sharedGroups.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { useListEditing } from "../../hooks/catalogue/useListEditing.js";
import { AddButton, Button, Divider, ListRow, PickSheet, Stack, Text } from "../ui/index.js";
import ArrangeButton from "./ArrangeButton.jsx";
import GroupSheet from "./GroupSheet.jsx";

/** A group that was split from another still has the same options, which a product can't have twice. */
const overlap = (a, b) =>
	a.id === b.id ||
	isSameName(a.name, b.name) ||
	a.options.some(({ id }) => b.options.some((other) => other.id === id));

export default function GroupList({ control, productId }) {
	const format = useFormat();
	const records = useRecords("product");
	const { entries, setEntries, isFull, sheet, edit, add } = useListEditing(
		control,
		"modifierGroups",
	);
	const [isPicking, setPicking] = useState(false);
	const onMenu = useMemo(() => groupsOnMenu(records.all("product")), [records]);
	const others = onMenu
		.map(({ group }) => group)
		.filter((group) => !entries.some((own) => overlap(own, group)));
	const priced = ({ name, price }) => (isZero(price) ? name : `${name} +${format.money(price)}`);
	const describe = (group) => `${ruleOf(group)}: ${group.options.map(priced).join(", ")}`;
	const share = (group) =>
		setEntries([...entries, { ...group, sharedWith: sharersOf(records, group, productId) }]);

	return (
		<>
			{entries.map((group) => (
				<Stack key={group.id} gap="none">
					<ListRow title={group.name} subtitle={describe(group)} onPress={() => edit(group)}>
						{group.sharedWith.length > 0 ? (
							<Text variant="caption" tone="accent">
								{t("menu.group.sharedWithCount", { count: group.sharedWith.length })}
							</Text>
						) : null}
					</ListRow>
					<Divider />
				</Stack>
			))}
			<Stack padding="lg" gap="xs">
				<AddButton label={t("menu.group.add")} disabled={isFull} onPress={add} />
				{others.length > 0 && !isFull ? (
					<Button
						compact
						variant="ghost"
						icon="link-outline"
						label={t("menu.group.useAnother")}
						onPress={() => setPicking(true)}
					/>
				) : null}
				<ArrangeButton label={t("menu.arrange.groups")} rows={entries} onChange={setEntries} />
			</Stack>
			{sheet ? <GroupSheet {...sheet} productId={productId} /> : null}
			{isPicking ? (
				<PickSheet
					asLinks
					title={t("menu.group.useAnother")}
					options={others.map((group, index) => ({
						value: String(index),
						label: group.name,
						subtitle: describe(group),
					}))}
					onPick={(index) => share(others[index])}
					onClose={() => setPicking(false)}
				/>
			) : null}
		</>
	);
}
