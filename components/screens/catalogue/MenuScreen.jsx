/** The menu: every product with its price, cost and margin. */
import { useLayoutEffect, useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useMenu } from "../../../hooks/catalogue/useMenu.js";
import CategoryHeading from "../../catalogue/CategoryHeading.jsx";
import CategorySheet from "../../catalogue/CategorySheet.jsx";
import MenuFilters from "../../catalogue/MenuFilters.jsx";
import MenuTools from "../../catalogue/MenuTools.jsx";
import ProductRow from "../../catalogue/ProductRow.jsx";
import HeaderLinks from "../../navigation/HeaderLinks.jsx";
import { Button, EmptyState, List, NoMatch, Screen } from "../../ui/index.js";

export default function MenuScreen({ navigation }) {
	const menu = useMenu();
	const [renaming, setRenaming] = useState(null);

	useLayoutEffect(() => {
		const links = [
			{ route: "MenuScan", label: t("menu.scan"), icon: "camera-outline" },
			{ route: "Import", label: t("screens.import"), icon: "document-text-outline" },
		];
		navigation.setOptions({ headerRight: ({ room }) => <HeaderLinks links={links} room={room} /> });
	}, [navigation]);

	const empty = menu.search ? (
		<NoMatch message={t("menu.noMatch")} />
	) : (
		<EmptyState
			icon="restaurant-outline"
			title={t("menu.empty.title")}
			message={t("menu.empty.message")}
			action={{
				label: t("screens.menuScan"),
				icon: "camera-outline",
				variant: "secondary",
				onPress: () => navigation.navigate("MenuScan"),
			}}
			secondaryAction={{
				label: t("menu.empty.import"),
				onPress: () => navigation.navigate("Import"),
			}}
		/>
	);

	return (
		<Screen
			aside
			scroll={false}
			footer={
				<Button
					icon="add"
					label={t("menu.product.add")}
					onPress={() => navigation.navigate("Product", { category: menu.category })}
				/>
			}
		>
			<List
				data={menu.rows}
				initialNumToRender={9}
				header={
					menu.isEmpty ? null : (
						<>
							<MenuFilters menu={menu} />
							<MenuTools category={menu.category} />
						</>
					)
				}
				empty={empty}
				renderItem={({ item: { product, category } }) =>
					product ? (
						<ProductRow product={product} marginsOf={menu.marginsOf} />
					) : (
						<CategoryHeading category={category} onRename={setRenaming} />
					)
				}
			/>
			{renaming === null ? null : (
				<CategorySheet category={renaming} onClose={() => setRenaming(null)} />
			)}
		</Screen>
	);
}
