/** What a file of menu items, ingredients or recipes would add, and which figures it would change. */
import { useFormat } from "../../hooks/data/useFormat.js";
import { plural } from "../../utils/format.js";
import { FigureStrip, RowGroup, SwitchRow } from "../ui/index.js";
import { countOutcomes, IMPORT_KINDS } from "./kinds.js";
import { MATCH_ROWS } from "./MatchRows.jsx";
import PreviewList from "./PreviewList.jsx";
import { counted } from "./wording.js";

function NamesakesSwitch({ flow }) {
	const doubtful = flow.preview.matches.filter(({ namesake }) => namesake);
	if (doubtful.length === 0) return null;
	return (
		<RowGroup>
			<SwitchRow
				label="Same name, same product"
				hint={`${plural(doubtful.length, "name is", "names are")} on your menu in another category.`}
				value={doubtful.every(({ product }) => product)}
				onChange={(isSame) => flow.revise({ namesakes: isSame ? "same" : "apart" })}
			/>
		</RowGroup>
	);
}

export default function CataloguePreview({ flow }) {
	const format = useFormat();
	const { noun, listName } = IMPORT_KINDS[flow.kind];
	const Row = MATCH_ROWS[flow.kind];
	const { added, updated, unchanged } = countOutcomes(flow.preview.matches);
	const changes = added + updated;
	const label = changes > 0 ? `Import ${counted(format, changes, noun)}` : "Already up to date";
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
					{ label: "New", value: format.number(added) },
					{ label: "Updated", value: format.number(updated) },
					{ label: "No change", value: format.number(unchanged) },
				]}
			/>
			<NamesakesSwitch flow={flow} />
		</PreviewList>
	);
}
