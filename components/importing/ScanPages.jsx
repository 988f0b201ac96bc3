/** The pages scanned so far, each of which opens large, and a way to add another. */
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SIZE } from "../../constants/scales.js";
import { useIsOffline } from "../../hooks/account/useBusiness.js";
import PhotoChooser from "../photos/PhotoChooser.jsx";
import { Button, Row, Sheet, Touchable } from "../ui/index.js";

export default function ScanPages({ scan: { pages, reading, read, isSaving } }) {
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
				<Touchable key={index} label={`View page ${index + 1}`} onPress={() => setOpened(index)}>
					<Image source={page} accessibilityLabel={`Page ${index + 1}`} style={styles.thumbnail} />
				</Touchable>
			))}
			<Button
				variant="secondary"
				icon="camera-outline"
				label="Add a page"
				disabled={Boolean(reading) || isSaving || isOffline}
				onPress={() => setIsAdding(true)}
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
				<Sheet title={`Page ${opened + 1}`} scroll={false} onClose={() => setOpened(null)}>
					<Image
						source={pages[opened]}
						accessibilityLabel="Your menu"
						contentFit="contain"
						style={styles.large}
					/>
				</Sheet>
			)}
		</Row>
	);
}

const styles = StyleSheet.create({
	thumbnail: { width: SIZE.control, height: SIZE.control, borderRadius: RADIUS.md },
	large: { flex: 1 },
});
