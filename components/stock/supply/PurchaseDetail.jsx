/** A purchase: what was paid, the margins that it moved, and each line's new unit cost. */
import { useNavigation } from "@react-navigation/native";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { UNKNOWN_ITEM } from "../../../constants/unknownItem.js";
import { useFeature } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { usePurchaseDetail } from "../../../hooks/stock/usePurchaseDetail.js";
import { useReversal } from "../../../hooks/stock/useReversal.js";
import { costWords } from "../../../utils/costWords.js";
import { List, ListRow, Screen, SectionLabel, Stack, Text } from "../../ui/index.js";
import MovedMargins from "./MovedMargins.jsx";
import PurchaseSheet from "./PurchaseSheet.jsx";
import RecordActions from "./RecordActions.jsx";
import RecordHead from "./RecordHead.jsx";
import { costChangeWords } from "./wording.js";

const LABELS = translated({
	undo: phrase("supply.purchase.undo"),
	repeat: phrase("supply.purchase.repeat"),
});

function BoughtLine({ line: { item, qty, total, paidEach, change } }) {
	const navigation = useNavigation();
	const format = useFormat();
	if (!item) return <ListRow title={UNKNOWN_ITEM.name} trailing={format.money(total)} />;
	return (
		<ListRow
			title={item.name}
			subtitle={t("supply.purchase.qtyAtCost", {
				qty: format.qty(qty, item.unit),
				cost: costWords(format, item, paidEach),
			})}
			trailing={format.money(total)}
			onPress={() => navigation.push("Item", { itemId: item.id })}
		>
			{change ? (
				<Text variant="caption" tone="secondary">
					{costChangeWords(format, item, change)}
				</Text>
			) : null}
		</ListRow>
	);
}

export default function PurchaseDetail({ purchase }) {
	const format = useFormat();
	const feature = useFeature("purchases");
	const { lines, margins } = usePurchaseDetail(purchase);
	const reversal = useReversal("purchase", purchase);
	const header = (
		<Stack gap="md">
			<RecordHead
				record={purchase}
				title={purchase.supplier || t("supply.purchase.totalPaid")}
				figure={format.money(purchase.total)}
				lockedReason={reversal.lockedReason}
			/>
			{margins ? <MovedMargins margins={margins} /> : null}
			<SectionLabel>{t("supply.purchase.itemsBought", { count: lines.length })}</SectionLabel>
		</Stack>
	);
	const footer = (
		<RecordActions
			record={purchase}
			reversal={reversal}
			labels={LABELS}
			sheet={PurchaseSheet}
			onLocked={feature.allowed ? undefined : feature.offer}
		/>
	);

	return (
		<Screen scroll={false} footer={footer}>
			<List
				grouped
				data={lines}
				initialNumToRender={5}
				keyExtractor={(_line, index) => String(index)}
				renderItem={({ item }) => <BoughtLine line={item} />}
				header={header}
			/>
		</Screen>
	);
}
