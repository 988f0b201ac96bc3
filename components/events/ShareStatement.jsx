/** Shares an event's sales, and what is due on them, with its organiser. */
import { t } from "@awning/core/language/messages.js";
import { organiserStatement } from "@awning/core/reports/eventResult.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { useServices } from "../../hooks/data/useServices.js";
import { useAction } from "../../hooks/forms/useAction.js";
import { Button } from "../ui/index.js";
import { statementText } from "./marketWording.js";

export default function ShareStatement({ event, totals }) {
	const records = useRecords("event");
	const format = useFormat();
	const { sharing } = useServices();
	const [share] = useAction(() => {
		const statement = organiserStatement(records, event, totals);
		const text = statementText(statement, { event, business: records.business, format });
		return sharing.shareText({ title: t("markets.statement.title", { name: event.name }), text });
	});
	return (
		<Button
			variant="secondary"
			icon="share-outline"
			label={t("markets.statement.share")}
			onPress={share}
		/>
	);
}
