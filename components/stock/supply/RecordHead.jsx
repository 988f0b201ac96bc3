/** The head of a purchase's or run's page: whether it stands, its figure, and when, where and who. */
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { dotted } from "../../../utils/format.js";
import { Card, Notice, Stack, Text } from "../../ui/index.js";
import { undoneLook } from "./wording.js";

export default function RecordHead({ record, title, figure, lockedReason, children }) {
	const format = useFormat();
	const member = useRecord("member", record.memberId);
	const location = useRecord("location", record.locationId);
	return (
		<>
			{record.undone ? (
				<Notice
					tone="neutral"
					icon={undoneLook(record).icon}
					title={undoneLook(record).label}
					message={t("supply.record.undoneHint")}
				/>
			) : null}
			{lockedReason ? <Notice message={lockedReason} /> : null}
			<Card gap="md">
				<Stack gap="none">
					<Text variant="subtitle">{title}</Text>
					<Text variant="hero" tone={record.undone ? "muted" : "text"} fit>
						{figure}
					</Text>
					<Text variant="caption" tone="secondary">
						{dotted([format.moment(record.at), location?.name, member?.name])}
					</Text>
				</Stack>
				{children}
			</Card>
		</>
	);
}
