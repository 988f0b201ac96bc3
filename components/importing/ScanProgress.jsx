/** The wait while a page is read. The server reports no progress, so the bar follows the clock. */
import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Card, ProgressBar, Text } from "../ui/index.js";
import { useAnnouncement } from "../ui/text/useAnnouncement.js";

const TICK = 150;
const USUAL_WAIT = 3000;
const LONG_WAIT = 12_000;

export default function ScanProgress({ photo }) {
	const [waited, setWaited] = useState(0);
	useEffect(() => {
		const timer = setInterval(() => setWaited((time) => time + TICK), TICK);
		return () => clearInterval(timer);
	}, []);
	const outlook =
		waited < LONG_WAIT
			? "This takes a few seconds."
			: "Still working. A weak signal can make it a minute.";
	useAnnouncement(outlook);
	return (
		<Card gap="md">
			{photo ? (
				<Image
					source={photo}
					accessibilityLabel="Your menu"
					contentFit="contain"
					style={styles.photo}
				/>
			) : null}
			<Text variant="strong">Reading your menu…</Text>
			<ProgressBar label="Reading your menu" value={waited / (waited + USUAL_WAIT / 2)} />
			<Text variant="caption" tone="secondary">
				{outlook}
			</Text>
		</Card>
	);
}

const styles = StyleSheet.create({ photo: { height: 320 } });
