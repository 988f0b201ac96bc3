/** Recommendations from the last month's figures, and transfers that would cover a shortfall. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import { ADVICE_DAYS } from "@awning/core/reports/recommendations.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useAdvice } from "../../../hooks/reports/useInsights.js";
import { Columns, ListRow, Notice, RowGroup, Text } from "../../ui/index.js";
import AdviceCard from "./AdviceCard.jsx";
import { ADVICE } from "./wording.js";
import Section from "./Section.jsx";
import Transfers from "./Transfers.jsx";

function Recommendations({ findings }) {
	const navigation = useNavigation();
	const format = useFormat();
	const kinds = Object.entries(findings).map(([id, found]) => ({ id, kind: ADVICE[id], found }));
	return (
		<>
			<Text variant="caption" tone="secondary">
				{t("advice.basis", { days: ADVICE_DAYS })}
			</Text>
			{kinds.flatMap(({ id, kind, found }) =>
				(found ?? []).map((finding) => {
					const { route, ...words } = kind.describe(finding, format);
					return (
						<AdviceCard
							key={`${id} ${finding.id}`}
							kind={kind}
							{...words}
							onPress={() => navigation.navigate(...route)}
						/>
					);
				}),
			)}
			<RowGroup>
				{kinds
					.filter(({ found }) => !found?.length)
					.map(({ id, kind, found }) => (
						<ListRow
							key={id}
							title={kind.name}
							subtitle={found ? kind.fine : `${t("advice.tooLittleData")} ${kind.needs}`}
							icon={found ? "checkmark" : kind.icon}
							tone={found ? "success" : "neutral"}
						/>
					))}
			</RowGroup>
		</>
	);
}

export default function AdviceTab() {
	const { hasPast, findings, transfers } = useAdvice();
	if (!hasPast) return <Notice message={t("advice.notSynced")} />;
	return (
		<Columns>
			<Section bare feature="recommendations" title={t("advice.title")} pitch={t("advice.pitch")}>
				<Recommendations findings={findings} />
			</Section>
			<Section
				bare
				feature="crossStall"
				title={t("advice.transfer.section")}
				pitch={t("advice.transfer.pitch")}
			>
				<Transfers transfers={transfers} />
			</Section>
		</Columns>
	);
}
