/** How the older part of some history is coming along: loading, or why it didn't. */
import { Notice, Spinner } from "../ui/index.js";

/** `history` is what one of the history hooks returns. Draws nothing once all is well. */
export default function HistoryStatus({ history: { loading, error, retry } }) {
	if (loading) return <Spinner label="Loading older records" />;
	if (!error) return null;
	const isOffline = !error.details?.status;
	return (
		<Notice
			tone={isOffline ? "info" : "error"}
			icon={isOffline ? "cloud-offline-outline" : undefined}
			message={isOffline ? "Older records need a connection." : error.message}
			action={{ label: "Try again", onPress: retry }}
		/>
	);
}
