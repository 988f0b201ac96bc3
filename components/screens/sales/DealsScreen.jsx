/** The owner's deals and saved discounts. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { inNameOrder } from "../../../utils/format.js";
import DealSheet from "../../sales/deals/DealSheet.jsx";
import SavedDiscountSheet from "../../sales/deals/SavedDiscountSheet.jsx";
import { partsText, termsText } from "../../sales/deals/wording.js";
import { AddButton, ListRow, RowGroup, Screen, SectionLabel, Stack, Text } from "../../ui/index.js";

function Section({ title, about, rows, add }) {
	return (
		<Stack gap="sm">
			<SectionLabel>{title}</SectionLabel>
			{rows.length > 0 ? <RowGroup>{rows}</RowGroup> : <Text tone="secondary">{about}</Text>}
			<AddButton {...add} />
		</Stack>
	);
}

export default function DealsScreen() {
	const records = useRecords("deal", "savedDiscount", "product");
	const format = useFormat();
	const [deal, editDeal] = useState(null);
	const [discount, editDiscount] = useState(null);
	return (
		<Screen gap="xxl">
			<Section
				title={t("deals.title")}
				about={t("deals.about")}
				rows={inNameOrder(records.all("deal")).map((one) => (
					<ListRow
						key={one.id}
						icon="gift-outline"
						title={one.name}
						subtitle={partsText(records, one)}
						trailing={format.money(one.price)}
						onPress={() => editDeal(one)}
					/>
				))}
				add={{ label: t("deals.add"), onPress: () => editDeal({}) }}
			/>
			<Section
				title={t("deals.discount.title")}
				about={t("deals.discount.about")}
				rows={inNameOrder(records.all("savedDiscount")).map((one) => (
					<ListRow
						key={one.id}
						icon="pricetag-outline"
						title={one.name}
						subtitle={termsText(one, format)}
						onPress={() => editDiscount(one)}
					/>
				))}
				add={{ label: t("deals.discount.add"), onPress: () => editDiscount({}) }}
			/>
			{deal ? <DealSheet deal={deal} onClose={() => editDeal(null)} /> : null}
			{discount ? (
				<SavedDiscountSheet discount={discount} onClose={() => editDiscount(null)} />
			) : null}
		</Screen>
	);
}
