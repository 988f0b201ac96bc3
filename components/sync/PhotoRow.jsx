/** One photo that hasn't reached the server: what it is for, and why it was refused if it was. */
import { t } from "@awning/core/language/messages.js";
import { PHOTO_HOLDERS } from "@awning/core/sync/photos.js";
import { sayStored } from "@awning/core/language/stored.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { dotted } from "../../utils/format.js";
import { IconButton, ListRow, Text } from "../ui/index.js";

export default function PhotoRow({ photo, onDismiss }) {
	const { kind, recordId, takenAt, reason, reasonPhrase } = photo;
	const format = useFormat();
	const record = useRecord(kind, recordId);
	const subject = record && (record.number ?? format.money(record.amount));
	const title = dotted([PHOTO_HOLDERS[kind].label, subject]);
	return (
		<ListRow
			icon="image-outline"
			tone={reason ? "error" : "warning"}
			title={title}
			subtitle={format.moment(takenAt)}
			trailing={
				reason ? (
					<IconButton
						removesRow
						icon="close"
						label={t("sync.dismissRow", { title })}
						onPress={onDismiss}
					/>
				) : null
			}
		>
			{reason ? (
				<Text variant="caption" tone="error">
					{t("sync.photo.notUploaded")} {sayStored(reasonPhrase, reason)}
				</Text>
			) : null}
		</ListRow>
	);
}
