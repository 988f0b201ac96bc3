/** The pages scanned so far, each of which opens large, and ways to add another or start over. */
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet } from "react-native";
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
				<Touchable key={page.id} label={`View page ${index + 1}`} onPress={() => setOpened(index)}>
					<Image
						source={page.uri}
						accessibilityLabel={`Page ${index + 1}`}
						style={styles.thumbnail}
					/>
				</Touchable>
			))}
			<Button
				variant="secondary"
				icon="camera-outline"
				label="Add a page"
				disabled={Boolean(reading) || isSaving || isOffline}
				onPress={() => setIsAdding(true)}
			/>
			<Button
				variant="ghost"
				label="Start over"
				disabled={Boolean(reading) || isSaving}
				onPress={startOver}
			/>
			{isAdding ? (
				<Sheet
					title="Add a page"
					subtitle="Its dishes join this list."
					onClose={() => setIsAdding(false)}
				>
					<PhotoChooser primary disabled={isOffline} onPick={add} />
				</Sheet>
			) : null}
			{opened === null ? null : (
				<ScanPageSheet
					title={`Page ${opened + 1}`}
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
