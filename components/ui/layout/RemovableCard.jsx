/** One of a form's repeated groups of fields, under its title and a way to remove it. */
import { t } from "@awning/core/language/messages.js";
import Card from "./Card.jsx";
import { shieldNextRow } from "../overlays/useTapStore.js";
import SectionLabel from "../text/SectionLabel.jsx";

export default function RemovableCard({ title, onRemove, children }) {
	function remove() {
		shieldNextRow();
		onRemove();
	}
	return (
		<Card role="group" aria-label={title} gap="md" padding="md">
			<SectionLabel action={{ label: t("common.remove"), onPress: remove }}>{title}</SectionLabel>
			{children}
		</Card>
	);
}
