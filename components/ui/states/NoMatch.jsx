/** What a list says when a search finds nothing in it. It takes `EmptyState`'s props. */
import { t } from "@awning/core/language/messages.js";
import EmptyState from "./EmptyState.jsx";

export default function NoMatch(state) {
	return (
		<EmptyState
			icon="search-outline"
			title={t("ui.noMatch.title")}
			message={t("ui.noMatch.message")}
			{...state}
		/>
	);
}
