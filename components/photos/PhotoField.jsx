/** A form's photo. Its value is a photo's id, or null. For `onBusy`, see `useAfterPhoto`. */
import { t } from "@awning/core/language/messages.js";
import { keepPhoto } from "../../src/stores/usePhotoStore.js";
import { FieldFrame, IconButton, Row, Stack } from "../ui/index.js";
import Photo from "./Photo.jsx";
import PhotoChooser from "./PhotoChooser.jsx";

export default function PhotoField({
	label,
	value,
	onChange,
	onBusy,
	hint,
	error,
	hideLabel,
	disabled,
}) {
	return (
		<FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
			{value ? (
				<Row align="start">
					<Stack grow>
						<Photo photoId={value} label={label} />
					</Stack>
					<IconButton
						filled
						icon="trash-outline"
						tone="error"
						label={t("ui.photo.remove")}
						disabled={disabled}
						onPress={() => onChange(null)}
					/>
				</Row>
			) : (
				<PhotoChooser
					disabled={disabled}
					onBusy={onBusy}
					onPick={async ({ uri }) => onChange(await keepPhoto(uri))}
				/>
			)}
		</FieldFrame>
	);
}
