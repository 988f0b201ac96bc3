/** How the older part of some history is coming along: loading, or why it didn't. */
import { t } from "@awning/core/language/messages.js";
import { Notice, Spinner } from "../ui/index.js";

/** `history` is what one of the history hooks returns. Draws nothing once all is well. */
export default function HistoryStatus({ history: { loading, error, retry } }) {
	if (loading) return <Spinner label={t("history.loading")} />;
	if (!error) return null;
	const isOffline = !error.details?.status;
	return (
		<Notice
			tone={isOffline ? "info" : "error"}
			icon={isOffline ? "cloud-offline-outline" : undefined}
			message={isOffline ? t("history.needsConnection") : error.message}
			action={{ label: t("common.tryAgain"), onPress: retry }}
		/>
	);
}
