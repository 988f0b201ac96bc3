/** What an empty tab of items says: what belongs there, or where a search did find something. */
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { EmptyState, NoMatch } from "../ui/index.js";

const INTRODUCTIONS = translated({
	ingredient: {
		icon: "nutrition-outline",
		title: phrase("stock.noIngredients.title"),
		message: phrase("stock.noIngredients.hint"),
		add: phrase("stock.noIngredients.add"),
	},
	packaging: {
		icon: "cube-outline",
		title: phrase("stock.noPackaging.title"),
		message: phrase("stock.noPackaging.hint"),
		add: phrase("stock.noPackaging.add"),
	},
	prepared: {
		icon: "flame-outline",
		title: phrase("stock.noPrepared.title"),
		message: phrase("stock.noPrepared.hint"),
		add: phrase("stock.noPrepared.add"),
	},
	finished: {
		icon: "fast-food-outline",
		title: phrase("stock.noFinished.title"),
		message: phrase("stock.noFinished.hint"),
		add: phrase("stock.noFinished.add"),
	},
});

export default function NoItems({ list: { query, kind, setKind, tabs }, onAdd }) {
	if (query.trim()) {
		const found = tabs.find(({ count }) => count > 0);
		return (
			<NoMatch
				title={t("stock.list.noMatch")}
				action={
					found && {
						label: t("stock.list.seeInKind", { count: found.count, kind: found.label }),
						onPress: () => setKind(found.value),
					}
				}
			/>
		);
	}
	const { add, ...words } = INTRODUCTIONS[kind];
	return <EmptyState {...words} action={{ label: add, icon: "add", onPress: onAdd }} />;
}
