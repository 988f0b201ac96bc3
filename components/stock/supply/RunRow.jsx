/** One run in the production log. */
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { t } from "@awning/core/language/messages.js";
import { shortfallOf } from "@awning/core/stock/production.js";
import { UNKNOWN_ITEM } from "../../../constants/unknownItem.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { dotted } from "../../../utils/format.js";
import { ListRow, Pill } from "../../ui/index.js";
import { batchWords, undoneLook } from "./wording.js";

function RunRow({ record: run }) {
	const navigation = useNavigation();
	const format = useFormat();
	const { name, unit } = useRecord("item", run.itemId) ?? UNKNOWN_ITEM;
	const member = useRecord("member", run.memberId);
	const shortfall = shortfallOf(run);
	const facts = [batchWords(format, run.batches), format.time(run.at), member?.name];
	return (
		<ListRow
			title={name}
			subtitle={dotted(facts)}
			trailing={format.qty(run.qtyMade, unit)}
			onPress={() => navigation.navigate("ProductionRun", { id: run.id })}
		>
			{run.undone ? <Pill {...undoneLook(run)} /> : null}
			{run.undone || shortfall === "0" ? null : (
				<Pill
					tone="warning"
					icon="trash-outline"
					label={t("supply.short", { qty: format.qty(shortfall, unit) })}
				/>
			)}
		</ListRow>
	);
}

export default memo(RunRow);
