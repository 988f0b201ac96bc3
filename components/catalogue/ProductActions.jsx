/** Duplicate and Archive, which act on the product as it was last saved. */
import { useProductActions } from "../../hooks/catalogue/useProductActions.js";
import { Button, FieldFrame, Row } from "../ui/index.js";

export default function ProductActions({ product, dirty }) {
	const { archive, duplicate } = useProductActions(product);
	const hint = dirty
		? "Save your changes before you duplicate or archive."
		: "Archiving takes it off sale and keeps its history.";
	return (
		<FieldFrame hint={hint}>
			<Row wrap>
				<Button
					grow
					variant="secondary"
					icon="copy-outline"
					label="Duplicate"
					disabled={dirty}
					onPress={duplicate}
				/>
				<Button
					grow
					variant="danger"
					icon="archive-outline"
					label="Archive"
					disabled={dirty}
					onPress={archive}
				/>
			</Row>
		</FieldFrame>
	);
}
