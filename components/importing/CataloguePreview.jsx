/** What a file of menu items, ingredients or recipes would add, and which figures it would change. */
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { FigureStrip, RowGroup, SwitchRow } from "../ui/index.js";
import { countOutcomes, IMPORT_KINDS } from "./kinds.js";
import { MATCH_ROWS } from "./MatchRows.jsx";
import PreviewList from "./PreviewList.jsx";

function NamesakesSwitch({ flow }) {
	const doubtful = flow.preview.matches.filter(({ namesake }) => namesake);
	if (doubtful.length === 0) return null;
	return (
		<RowGroup>
			<SwitchRow
				label={t("importing.preview.namesakes")}
				hint={t("importing.preview.namesakesHint", { count: doubtful.length })}
				value={doubtful.every(({ product }) => product)}
				onChange={(isSame) => flow.revise({ namesakes: isSame ? "same" : "apart" })}
			/>
		</RowGroup>
	);
}

export default function CataloguePreview({ flow }) {
	const format = useFormat();
	const { listName } = IMPORT_KINDS[flow.kind];
	const Row = MATCH_ROWS[flow.kind];
	const { added, updated, unchanged } = countOutcomes(flow.preview.matches);
	const changes = added + updated;
	const label =
		changes > 0
			? t("importing.preview.import", { kind: flow.kind, count: changes })
			: t("importing.preview.upToDate");
	return (
		<PreviewList
			flow={flow}
			listName={listName}
			data={flow.preview.matches}
			renderItem={({ item }) => <Row match={item} />}
			action={{ label, disabled: changes === 0 }}
		>
			<FigureStrip
				figures={[
					{ label: t("importing.preview.newCount"), value: format.number(added) },
					{ label: t("importing.preview.updatedCount"), value: format.number(updated) },
					{ label: t("importing.outcome.unchanged"), value: format.number(unchanged) },
				]}
			/>
			<NamesakesSwitch flow={flow} />
		</PreviewList>
	);
}
