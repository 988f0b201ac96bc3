/** The ways to put a cart away unpaid: park it or clear it. */
import { memo } from "react";
import { Button, Row } from "../../ui/index.js";

function CartActions({ till }) {
	return (
		<Row>
			<Button
				grow
				variant="secondary"
				icon="pause-circle-outline"
				label="Park"
				onPress={till.park}
			/>
			<Button grow variant="danger" icon="trash-outline" label="Clear" onPress={till.clear} />
		</Row>
	);
}

export default memo(CartActions);
