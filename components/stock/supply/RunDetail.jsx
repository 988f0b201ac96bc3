/** A production run: what it made against what it should have, and the materials that it took. */
import { useNavigation } from "@react-navigation/native";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { shortfallOf } from "@awning/core/stock/production.js";
import { UNKNOWN_ITEM } from "../../../constants/unknownItem.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { useReversal } from "../../../hooks/stock/useReversal.js";
import {
	Divider,
	LedgerRow,
	List,
	ListRow,
	Notice,
	Screen,
	SectionLabel,
	Stack,
	Text,
} from "../../ui/index.js";
import ProductionSheet from "./ProductionSheet.jsx";
import RecordActions from "./RecordActions.jsx";
import RecordHead from "./RecordHead.jsx";
import { batchWords } from "./wording.js";

const LABELS = translated({ undo: phrase("supply.run.undo"), repeat: phrase("supply.run.repeat") });

function Material({ itemId, qty }) {
	const navigation = useNavigation();
	const format = useFormat();
	const item = useRecord("item", itemId);
	const { name, unit } = item ?? UNKNOWN_ITEM;
	return (
		<ListRow
			title={name}
			trailing={format.qty(qty, unit)}
			onPress={item && (() => navigation.push("Item", { itemId }))}
		/>
	);
}

function Yield({ run, unit }) {
	const format = useFormat();
	const shortfall = shortfallOf(run);
	return (
		<>
			<Divider />
			<Stack gap="xs">
				<LedgerRow
					label={t("supply.run.shouldMake")}
					hint={batchWords(format, run.batches)}
					value={format.qty(run.expectedQty, unit)}
				/>
				<LedgerRow label={t("supply.materials.cost")} value={format.money(run.cost)} />
				{shortfall === "0" ? null : (
					<LedgerRow
						label={t("common.waste")}
						hint={t("supply.short", { qty: format.qty(shortfall, unit) })}
						value={format.money(run.waste)}
						tone="error"
					/>
				)}
			</Stack>
		</>
	);
}

export default function RunDetail({ run }) {
	const format = useFormat();
	const reversal = useReversal("production", run);
	const { name, unit } = useRecord("item", run.itemId) ?? UNKNOWN_ITEM;
	const materials = Object.entries(run.materials);
	const hadRecipe = materials.length > 0;
	const header = (
		<Stack gap="md">
			<RecordHead
				record={run}
				title={name}
				figure={format.qty(run.qtyMade, unit)}
				lockedReason={reversal.lockedReason}
			>
				{hadRecipe ? <Yield run={run} unit={unit} /> : null}
			</RecordHead>
			{hadRecipe && !run.deducted ? (
				<Notice
					title={t("supply.materials.notDeducted")}
					message={t("supply.materials.stayedInStock")}
				/>
			) : null}
			{hadRecipe ? <SectionLabel>{t("supply.materials.used")}</SectionLabel> : null}
		</Stack>
	);

	return (
		<Screen
			scroll={false}
			footer={
				<RecordActions record={run} reversal={reversal} labels={LABELS} sheet={ProductionSheet} />
			}
		>
			<List
				grouped
				data={materials}
				initialNumToRender={6}
				keyExtractor={([itemId]) => itemId}
				renderItem={({ item: [itemId, qty] }) => <Material itemId={itemId} qty={qty} />}
				header={header}
				empty={<Text tone="secondary">{t("supply.materials.none")}</Text>}
			/>
		</Screen>
	);
}
