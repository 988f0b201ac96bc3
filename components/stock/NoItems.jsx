/** What an empty tab of items says: what belongs there, or where a search did find something. */
import { EmptyState, NoMatch } from "../ui/index.js";

const INTRODUCTIONS = {
	ingredient: {
		icon: "nutrition-outline",
		title: "No ingredients yet",
		message: "Add what you cook with, like flour or milk. Recipes take their cost from these.",
		add: "Add an ingredient",
	},
	packaging: {
		icon: "cube-outline",
		title: "No packaging yet",
		message: "Cups, boxes and bags cost money too, and run out at the worst time.",
		add: "Add packaging",
	},
	prepared: {
		icon: "flame-outline",
		title: "No prepared items yet",
		message: "These are what you make ahead and use in other recipes, like dough or a sauce.",
		add: "Add a prepared item",
	},
	finished: {
		icon: "fast-food-outline",
		title: "No finished items yet",
		message: "These are ready to sell as they are, like cookies or bottled drinks.",
		add: "Add a finished item",
	},
};

export default function NoItems({ list: { query, kind, setKind, tabs }, onAdd }) {
	if (query.trim()) {
		const found = tabs.find(({ count }) => count > 0);
		return (
			<NoMatch
				title="No match here"
				action={
					found && {
						label: `See ${found.count} in ${found.label}`,
						onPress: () => setKind(found.value),
					}
				}
			/>
		);
	}
	const { add, ...words } = INTRODUCTIONS[kind];
	return <EmptyState {...words} action={{ label: add, icon: "add", onPress: onAdd }} />;
}
