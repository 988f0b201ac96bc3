/** What a list says when a search finds nothing in it. It takes `EmptyState`'s props. */
import EmptyState from "./EmptyState.jsx";

export default function NoMatch(state) {
	return (
		<EmptyState
			icon="search-outline"
			title="No match"
			message="Check the spelling, or try fewer letters."
			{...state}
		/>
	);
}
