/** A photographed page, large. A pinch, a double tap or the buttons zoom it, and a drag moves it. */
import { Image } from "expo-image";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ResumableZoom } from "react-native-zoom-toolkit";
import { t } from "@awning/core/language/messages.js";
import { Button, Row, Sheet } from "../ui/index.js";

const ZOOM_STEP = 2;

export default function ScanPageSheet({ title, page, onClose }) {
	const viewer = useRef(null);
	const [room, setRoom] = useState(null);
	const zoomBy = (factor) => viewer.current?.zoom(viewer.current.getState().scale * factor);
	const footer = (
		<Row wrap>
			<Button
				grow
				variant="secondary"
				icon="remove"
				label={t("scan.pages.zoomOut")}
				onPress={() => zoomBy(1 / ZOOM_STEP)}
			/>
			<Button
				grow
				variant="secondary"
				icon="add"
				label={t("scan.pages.zoomIn")}
				onPress={() => zoomBy(ZOOM_STEP)}
			/>
		</Row>
	);
	return (
		<Sheet title={title} scroll={false} padded={false} footer={footer} onClose={onClose}>
			<View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={styles.frame}>
				{room ? (
					<ResumableZoom ref={viewer}>
						<Image
							source={page.uri}
							accessibilityLabel={t("scan.yourMenu")}
							contentFit="contain"
							allowDownscaling={false}
							draggable={false}
							style={{ width: room.width, height: room.height }}
						/>
					</ResumableZoom>
				) : null}
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
