/** The pages scanned so far, each of which opens large, and ways to add another or start over. */
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { RADIUS, SIZE } from "../../constants/scales.js";
import { useIsOffline } from "../../hooks/account/useBusiness.js";
import PhotoChooser from "../photos/PhotoChooser.jsx";
import { Button, Row, Sheet, Touchable } from "../ui/index.js";
import ScanPageSheet from "./ScanPageSheet.jsx";

export default function ScanPages({ scan: { pages, reading, read, isSaving, startOver } }) {
	const [opened, setOpened] = useState(null);
	const [isAdding, setIsAdding] = useState(false);
	const isOffline = useIsOffline();
	function add(photo) {
		setIsAdding(false);
		read(photo);
	}
	return (
		<Row wrap>
			{pages.map((page, index) => (
				<Touchable
					key={page.id}
					label={t("scan.pages.view", { number: index + 1 })}
					onPress={() => setOpened(index)}
				>
					<Image
						source={page.uri}
						accessibilityLabel={t("scan.pages.numbered", { number: index + 1 })}
						style={styles.thumbnail}
					/>
				</Touchable>
			))}
			<Button
				variant="secondary"
				icon="camera-outline"
				label={t("scan.pages.add")}
				disabled={Boolean(reading) || isSaving || isOffline}
				onPress={() => setIsAdding(true)}
			/>
			<Button
				variant="ghost"
				label={t("scan.startOver.action")}
				disabled={Boolean(reading) || isSaving}
				onPress={startOver}
			/>
			{isAdding ? (
				<Sheet
					title={t("scan.pages.add")}
					subtitle={t("scan.pages.addHint")}
					onClose={() => setIsAdding(false)}
				>
					<PhotoChooser primary disabled={isOffline} onPick={add} />
				</Sheet>
			) : null}
			{opened === null ? null : (
				<ScanPageSheet
					title={t("scan.pages.numbered", { number: opened + 1 })}
					page={pages[opened]}
					onClose={() => setOpened(null)}
				/>
			)}
		</Row>
	);
}

const styles = StyleSheet.create({
	thumbnail: { width: SIZE.control, height: SIZE.control, borderRadius: RADIUS.md },
});
