/** One photo that hasn't reached the server: what it is for, and why it was refused if it was. */
import { PHOTO_HOLDERS } from "@awning/core/sync/photos.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { dotted } from "../../utils/format.js";
import { IconButton, ListRow, Text } from "../ui/index.js";

export default function PhotoRow({ photo: { kind, recordId, takenAt, reason }, onDismiss }) {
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
					<IconButton removesRow icon="close" label={`Dismiss ${title}`} onPress={onDismiss} />
				) : null
			}
		>
			{reason ? (
				<Text variant="caption" tone="error">
					Not uploaded. {reason}
				</Text>
			) : null}
		</ListRow>
	);
}
