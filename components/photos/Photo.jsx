/** A record's photo, or why it can't be shown yet. A tap opens it large. */
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { usePhoto } from "../../hooks/data/usePhoto.js";
import { useStyles } from "../../hooks/theme/useStyles.js";
import { Icon, Notice, Sheet, Spinner, Touchable } from "../ui/index.js";

const THUMBNAIL_HEIGHT = 132;

const EXCUSES = translated({
	notUploaded: {
		icon: "cloud-upload-outline",
		title: phrase("ui.photo.notUploaded"),
		message: phrase("ui.photo.notUploadedAdvice"),
	},
	offline: {
		icon: "cloud-offline-outline",
		title: phrase("ui.photo.offline"),
		message: phrase("ui.photo.offlineAdvice"),
	},
	failed: { tone: "error", title: phrase("ui.photo.failed") },
});

function Excuse({ photo: { status, retry } }) {
	return <Notice {...EXCUSES[status]} action={{ label: t("common.tryAgain"), onPress: retry }} />;
}

function Picture({ photo: { image, status }, label, fit }) {
	return (
		<>
			{image ? (
				<Image
					{...image}
					accessibilityLabel={label}
					contentFit={fit}
					style={StyleSheet.absoluteFill}
				/>
			) : null}
			{status === "loading" ? <Spinner label={t("ui.photo.loading")} /> : null}
		</>
	);
}

function LargePhoto({ photoId, label }) {
	const styles = useStyles(createStyles);
	const photo = usePhoto(photoId);
	if (photo.hasFailed) return <Excuse photo={photo} />;
	return (
		<View style={styles.large}>
			<Picture photo={photo} label={label} fit="contain" />
		</View>
	);
}

function Thumbnail({ photoId, label, onPress }) {
	const styles = useStyles(createStyles);
	const photo = usePhoto(photoId);
	if (photo.hasFailed) return <Excuse photo={photo} />;
	return (
		<Touchable label={t("ui.photo.open", { label })} onPress={onPress} style={styles.thumbnail}>
			<Picture photo={photo} label={label} fit="cover" />
			<View style={styles.corner}>
				<Icon name="expand-outline" size={16} tone="text" />
			</View>
		</Touchable>
	);
}

export default function Photo({ photoId, label = t("ui.photo.label") }) {
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<Thumbnail key={photoId} photoId={photoId} label={label} onPress={() => setOpen(true)} />
			{isOpen ? (
				<Sheet title={label} scroll={false} onClose={() => setOpen(false)}>
					<LargePhoto key={photoId} photoId={photoId} label={label} />
				</Sheet>
			) : null}
		</>
	);
}

const createStyles = ({ colors, radius, space }) =>
	StyleSheet.create({
		thumbnail: {
			height: THUMBNAIL_HEIGHT,
			justifyContent: "center",
			borderRadius: radius.lg,
			borderWidth: 1,
			borderColor: colors.hairline,
			backgroundColor: colors.raised,
			overflow: "hidden",
		},
		corner: {
			position: "absolute",
			right: space.sm,
			bottom: space.sm,
			padding: space.sm,
			borderRadius: radius.pill,
			backgroundColor: colors.card,
		},
		large: { flex: 1, justifyContent: "center" },
	});
