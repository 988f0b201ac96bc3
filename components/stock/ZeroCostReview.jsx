/** Asks whether each cost of 0 that an earlier release stored means free, or was left blank. */
import { useMemo, useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { doubtfulZeroCosts } from "@awning/core/stock/costHistory.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { useAction } from "../../hooks/forms/useAction.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { inNameOrder } from "../../utils/format.js";
import { Button, ChoiceRow, List, Notice, Sheet, Text } from "../ui/index.js";

function ReviewSheet({ doubtful, onClose }) {
	const [items] = useState(() => inNameOrder(doubtful));
	const [isFree, setFree] = useState({});
	const [save, isSaving] = useAction(async () => {
		for (const { id } of doubtful) {
			await send("item.cost", { itemId: id, unitCost: isFree[id] ? "0" : null });
		}
		toast(t("stock.zeroCosts.done"));
		onClose();
	});
	const explanation = <Text tone="secondary">{t("stock.zeroCosts.explanation")}</Text>;
	return (
		<Sheet
			title={t("stock.zeroCosts.title")}
			scroll={false}
			padded={false}
			onClose={onClose}
			footer={<Button label={t("stock.zeroCosts.save")} busy={isSaving} onPress={save} />}
		>
			<List
				data={items}
				extraData={isFree}
				keyExtractor={(item) => item.id}
				header={explanation}
				renderItem={({ item: { id, name } }) => (
					<ChoiceRow
						multiple
						title={name}
						selected={Boolean(isFree[id])}
						onPress={() => setFree({ ...isFree, [id]: !isFree[id] })}
					/>
				)}
			/>
		</Sheet>
	);
}

export default function ZeroCostReview() {
	const records = useRecords("item", "recipe");
	const doubtful = useMemo(() => doubtfulZeroCosts(records), [records]);
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			{doubtful.length > 0 ? (
				<Notice
					message={t("stock.zeroCosts.warning", { count: doubtful.length })}
					action={{ label: t("stock.zeroCosts.review"), onPress: () => setOpen(true) }}
				/>
			) : null}
			{isOpen ? <ReviewSheet doubtful={doubtful} onClose={() => setOpen(false)} /> : null}
		</>
	);
}
