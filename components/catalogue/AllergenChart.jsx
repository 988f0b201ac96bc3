/** What each product and option contains, on the whole menu or at one location, to share or print. */
import { useMemo } from "react";
import { allergenChart } from "@awning/core/catalogue/allergenChart.js";
import { describeAllergens } from "@awning/core/catalogue/allergens.js";
import { t } from "@awning/core/language/messages.js";
import { useBusiness, useToday } from "../../hooks/account/useBusiness.js";
import { useShelves } from "../../hooks/catalogue/useShelves.js";
import { useNameSearch } from "../../hooks/data/useNameSearch.js";
import { useServices } from "../../hooks/data/useServices.js";
import { useAction } from "../../hooks/forms/useAction.js";
import { chartHtml, chartText } from "../../src/documents/allergenChart.js";
import { Button, List, NoMatch, Row, SearchField, Sheet, Stack, Text } from "../ui/index.js";
import UncheckedItems from "./UncheckedItems.jsx";

function renderRow({ item: { name, section, contents } }) {
	return (
		<Stack gap="none" padding="md">
			<Text variant="tiny" tone="muted" lines={1}>
				{section}
			</Text>
			<Text variant="strong">{name}</Text>
			<Text variant="caption" tone={contents.isChecked ? "secondary" : "warning"}>
				{describeAllergens(contents)}
			</Text>
		</Stack>
	);
}

export default function AllergenChart({ locationId, onClose }) {
	const shelves = useShelves(locationId);
	const { sharing } = useServices();
	const heading = {
		title: t("menu.allergens.at", { business: useBusiness().name }),
		date: useToday(),
	};
	const sections = useMemo(() => allergenChart(shelves), [shelves]);
	const rows = useMemo(
		() =>
			sections
				.flatMap((section) => section.rows.map((row) => ({ ...row, section: section.name })))
				.map((row, index) => ({ ...row, key: String(index) })),
		[sections],
	);
	const { query, setQuery, matches } = useNameSearch(rows);
	const [share] = useAction(() =>
		sharing.shareText({ title: heading.title, text: chartText(sections, heading) }),
	);
	const [print] = useAction(() =>
		sharing.printPage({ title: heading.title, html: chartHtml(sections, heading) }),
	);

	return (
		<Sheet
			title={t("menu.allergens.chart")}
			scroll={false}
			padded={false}
			footer={
				<Row wrap>
					<Button
						grow
						variant="secondary"
						icon="share-outline"
						label={t("common.share")}
						onPress={share}
					/>
					<Button grow icon="print-outline" label={t("menu.allergens.print")} onPress={print} />
				</Row>
			}
			onClose={onClose}
		>
			<List
				grouped
				data={matches}
				header={
					<>
						{locationId ? null : <UncheckedItems />}
						<SearchField value={query} onChange={setQuery} />
					</>
				}
				renderItem={renderRow}
				empty={<NoMatch message={t("common.checkSpelling")} />}
			/>
		</Sheet>
	);
}
