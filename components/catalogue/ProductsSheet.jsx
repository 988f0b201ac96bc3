/** Ticks some of the products for which `isListed` holds. Its value is their ids. */
import { t } from "@awning/core/language/messages.js";
import { useMenu } from "../../hooks/catalogue/useMenu.js";
import { Button, ChoiceRow, List, NoMatch, SectionLabel, Sheet } from "../ui/index.js";
import MenuFilters from "./MenuFilters.jsx";

export default function ProductsSheet({ title, isListed, value, onChange, onClose }) {
	const menu = useMenu();
	const shown = menu.rows.flatMap(({ product }) => (product && isListed(product) ? product : []));
	const shownIds = shown.map(({ id }) => id);
	const areChosen = (ids) => ids.every((id) => value.includes(id));
	const toggle = (ids) =>
		onChange(
			areChosen(ids) ? value.filter((id) => !ids.includes(id)) : [...new Set([...value, ...ids])],
		);
	const all = {
		label: areChosen(shownIds) ? t("common.untickAll") : t("common.tickAll"),
		onPress: () => toggle(shownIds),
	};

	return (
		<Sheet
			title={title}
			onClose={onClose}
			scroll={false}
			padded={false}
			footer={<Button label={t("common.done")} onPress={onClose} />}
		>
			<List
				data={shown}
				extraData={value}
				header={
					<>
						<MenuFilters menu={menu} />
						<SectionLabel action={shown.length > 0 ? all : undefined}>
							{t("menu.pick.chosen", { count: value.length })}
						</SectionLabel>
					</>
				}
				empty={<NoMatch title={t("menu.pick.emptyTitle")} message={t("menu.pick.emptyMessage")} />}
				renderItem={({ item }) => (
					<ChoiceRow
						multiple
						title={item.name}
						subtitle={item.category}
						selected={value.includes(item.id)}
						onPress={() => toggle([item.id])}
					/>
				)}
			/>
		</Sheet>
	);
}
