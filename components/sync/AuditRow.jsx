/** One entry of the audit log: what was done, by whom and when. It opens its order or pre-order. */
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { businessDay } from "@awning/core/base/days.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { dotted, formatDay } from "../../utils/format.js";
import { ListRow, Text } from "../ui/index.js";
import { AUDIT_WORDS } from "./auditWords.js";

const FROM_NEWER_SERVER = translated({
	icon: "create-outline",
	tone: "neutral",
	title: phrase("sync.someChange"),
});

function AuditRow({ entry: { action, details, memberId, locationId, orderId, at, day } }) {
	const navigation = useNavigation();
	const records = useRecords("member", "location");
	const format = useFormat();
	const {
		title,
		lines = [],
		...look
	} = AUDIT_WORDS[action]?.(details, format) ?? FROM_NEWER_SERVER;
	const whoAndWhen = [
		records.get("member", memberId)?.name ?? t("common.formerStaff"),
		businessDay(at, records.business) === day ? format.time(at) : format.moment(at),
		records.all("location").length > 1 && records.get("location", locationId)?.name,
	];
	const forDay =
		details.day && details.day !== day && t("sync.forDay", { day: formatDay(details.day) });
	const caption = dotted([...lines, forDay, details.note]);
	const { preOrderId } = details;
	const route = (orderId && ["Order", { orderId }]) ?? (preOrderId && ["PreOrder", { preOrderId }]);
	return (
		<ListRow
			{...look}
			title={dotted([title, details.number, details.customer])}
			subtitle={dotted(whoAndWhen)}
			trailing={format.money(details.amount, details.currency)}
			onPress={route && (() => navigation.navigate(...route))}
		>
			{caption ? <Text variant="caption">{caption}</Text> : null}
		</ListRow>
	);
}

export default memo(AuditRow);
