/** Duplicate and Archive, which act on the product as it was last saved. */
import { t } from "@awning/core/language/messages.js";
import { useProductActions } from "../../hooks/catalogue/useProductActions.js";
import { Button, FieldFrame, Row } from "../ui/index.js";

export default function ProductActions({ product, dirty }) {
	const { archive, duplicate } = useProductActions(product);
	const hint = dirty ? t("menu.product.saveFirst") : t("menu.product.archiveHint");
	return (
		<FieldFrame hint={hint}>
			<Row wrap>
				<Button
					grow
					variant="secondary"
					icon="copy-outline"
					label={t("menu.product.duplicate")}
					disabled={dirty}
					onPress={duplicate}
				/>
				<Button
					grow
					variant="danger"
					icon="archive-outline"
					label={t("menu.product.archive")}
					disabled={dirty}
					onPress={archive}
				/>
			</Row>
		</FieldFrame>
	);
}
