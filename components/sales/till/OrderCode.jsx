/** The QR code that follows the last sale on the customer's page. A tap makes it larger. */
import { useDeferredValue, useState } from "react";
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { SPACE } from "../../../constants/scales.js";
import { QrCode, Sheet, Text, Touchable } from "../../ui/index.js";

export default function OrderCode({ number, link }) {
	const [isLarge, setLarge] = useState(false);
	// The number and the change are drawn first, so a sale never waits for its code.
	const drawnLink = useDeferredValue(link, null);
	const label = t("customerPage.scanToFollow", { number });
	return (
		<>
			<Touchable
				label={t("customerPage.enlargeCode", { number })}
				onPress={() => setLarge(true)}
				style={styles.small}
			>
				<QrCode link={drawnLink} label={label} size={84} />
			</Touchable>
			{isLarge ? (
				<Sheet title={label} onClose={() => setLarge(false)}>
					<QrCode link={link} label={label} size={264} />
					<Text variant="hero" align="center">
						{number}
					</Text>
				</Sheet>
			) : null}
		</>
	);
}

const styles = StyleSheet.create({ small: { justifyContent: "center", paddingLeft: SPACE.sm } });
