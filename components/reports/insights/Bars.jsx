/** Ranked bars with a `note` under them, or a line that says why they are `empty`. */
import { t } from "@awning/core/language/messages.js";
import { RankedBars, Text } from "../../ui/index.js";

export default function Bars({ rows, empty = t("reports.noSales"), note, ...rest }) {
	if (rows.length === 0) return <Text tone="secondary">{empty}</Text>;
	return (
		<>
			<RankedBars rows={rows} {...rest} />
			{note ? (
				<Text variant="caption" tone="secondary">
					{note}
				</Text>
			) : null}
		</>
	);
}
