/** Takes a photo or picks one from the library, and says so when the camera is denied. */
import { useEffect, useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useAction } from "../../hooks/forms/useAction.js";
import { useServices } from "../../hooks/data/useServices.js";
import { Button, Notice, Row, Stack } from "../ui/index.js";

/** `onPick` gets a JPEG, shrunk to any `format` given. With `primary`, the camera is the main action. */
export default function PhotoChooser({ onPick, onBusy, format, primary, disabled }) {
	const { files, photos } = useServices();
	const [source, setSource] = useState(null);
	const [problem, setProblem] = useState(null);
	const [hasInterrupted, setInterrupted] = useState(false);
	useEffect(() => {
		photos.hasInterrupted().then((isWaiting) => isWaiting && setInterrupted(true));
	}, [photos]);

	async function take(from) {
		setInterrupted(false);
		setSource(from);
		setProblem(null);
		const photo = await photos.pick(from, format).catch((error) => {
			setProblem(error?.code === "camera-denied" ? error.message : t("ui.photo.unreadable"));
		});
		files.emptyCache("pickedPhotos");
		if (photo) await onPick(photo);
	}
	const [pick, busy] = useAction((from) => {
		onBusy?.(true);
		return take(from).finally(() => onBusy?.(false));
	});
	const choice = (from) => ({
		grow: true,
		compact: !primary,
		busy: busy && source === from,
		disabled: disabled || busy,
		onPress: () => pick(from),
	});
	return (
		<Stack gap="sm">
			{problem ? <Notice tone="warning" icon="camera-outline" message={problem} /> : null}
			{hasInterrupted && !disabled ? (
				<Notice
					icon="camera-outline"
					message={t("ui.photo.interrupted")}
					action={{ label: t("ui.photo.useInterrupted"), onPress: () => pick("interrupted") }}
				/>
			) : null}
			<Row wrap>
				<Button
					{...choice("camera")}
					variant={primary ? "primary" : "secondary"}
					icon="camera-outline"
					label={t("ui.photo.take")}
				/>
				<Button
					{...choice("library")}
					variant="secondary"
					icon="images-outline"
					label={t("ui.photo.choose")}
				/>
			</Row>
		</Stack>
	);
}
