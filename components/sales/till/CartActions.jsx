/** The ways to put a cart away unpaid: park it or clear it. */
import { memo } from "react";
import { t } from "@awning/core/language/messages.js";
import { Button, Row } from "../../ui/index.js";

function CartActions({ till }) {
	return (
		<Row>
			<Button
				grow
				variant="secondary"
				icon="pause-circle-outline"
				label={t("till.cart.park")}
				onPress={till.park}
			/>
			<Button
				grow
				variant="danger"
				icon="trash-outline"
				label={t("till.cart.clear")}
				onPress={till.clear}
			/>
		</Row>
	);
}

export default memo(CartActions);
