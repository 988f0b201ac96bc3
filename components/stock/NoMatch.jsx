/** What a list of items says when a search finds nothing in it. */
import { EmptyState } from "../ui/index.js";

export default function NoMatch({ action }) {
	return (
		<EmptyState
			icon="search-outline"
			title="No match here"
			message="Check the spelling, or try fewer letters."
			action={action}
		/>
	);
}
