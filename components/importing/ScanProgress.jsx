/** The wait while a page is read. The server reports no progress, so the bar follows the clock. */
import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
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
	const outlook = waited < LONG_WAIT ? t("scan.progress.shortWait") : t("scan.progress.longWait");
	useAnnouncement(outlook);
	return (
		<Card gap="md">
			{photo ? (
				<Image
					source={photo}
					accessibilityLabel={t("scan.yourMenu")}
					contentFit="contain"
					style={styles.photo}
				/>
			) : null}
			<Text variant="strong">{t("scan.progress.title")}</Text>
			<ProgressBar label={t("scan.progress.label")} value={waited / (waited + USUAL_WAIT / 2)} />
			<Text variant="caption" tone="secondary">
				{outlook}
			</Text>
		</Card>
	);
}

const styles = StyleSheet.create({ photo: { height: 320 } });
