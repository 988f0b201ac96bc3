/** Archiving, restoring and duplicating a product. */
import { useNavigation } from "@react-navigation/native";
import { nameForCopy } from "@awning/core/catalogue/productNames.js";
import { t } from "@awning/core/language/messages.js";
import useSyncStore, { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useAction } from "../forms/useAction.js";

export function useProductActions(product) {
	const navigation = useNavigation();
	const { id: productId, name } = product;

	const [restore] = useAction(async () => {
		await send("product.archive", { productId, archived: false });
		toast(t("menu.product.restored", { name }));
	});

	const [archive] = useAction(async () => {
		await send("product.archive", { productId, archived: true });
		navigation.goBack();
		toast(t("menu.product.archived", { name }), { undo: restore });
	});

	const [duplicate] = useAction(async () => {
		const copyName = nameForCopy(useSyncStore.getState().records, product);
		const copyId = await send("product.duplicate", { productId, name: copyName });
		navigation.replace("Product", { productId: copyId });
		toast(t("menu.product.duplicated"));
	});

	return { archive, restore, duplicate };
}
