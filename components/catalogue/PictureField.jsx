/** The photo on a product's tile, or null. It is kept small, as every phone holds a copy. */
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { RADIUS } from "../../constants/scales.js";
import PhotoChooser from "../photos/PhotoChooser.jsx";
import { FieldFrame, IconButton, Row } from "../ui/index.js";
import ProductPicture from "./ProductPicture.jsx";

const FOR_TILE = { longSide: 280, quality: 0.6, base64: true };

export default function PictureField({ label, error, value, onChange, onBusy }) {
	return (
		<FieldFrame label={label} error={error}>
			{value ? (
				<Row align="start">
					<ProductPicture picture={value} style={styles.picture} />
					<IconButton
						filled
						icon="trash-outline"
						tone="error"
						label={t("menu.photo.remove")}
						onPress={() => onChange(null)}
					/>
				</Row>
			) : (
				<PhotoChooser format={FOR_TILE} onBusy={onBusy} onPick={({ base64 }) => onChange(base64)} />
			)}
		</FieldFrame>
	);
}

const styles = StyleSheet.create({ picture: { width: 160, height: 88, borderRadius: RADIUS.md } });
