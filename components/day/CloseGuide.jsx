/** Close's pages: the leftovers, the market's fee, and the cash. */
import { useState } from "react";
import { subtract } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useCloseDay } from "../../hooks/day/useCloseDay.js";
import MoneyField from "../fields/MoneyField.jsx";
import NotesAndCoins from "../sales/cashUp/NotesAndCoins.jsx";
import { Checkbox, FormField, Notice } from "../ui/index.js";
import GoodsPage from "./GoodsPage.jsx";
import GuidePage from "./GuidePage.jsx";
import LeftoverLine from "./LeftoverLine.jsx";

/** `box` and `caveat` are the day's cash-up's. */
export default function CloseGuide({ place, box, caveat, onClosed }) {
	const { guide, rows, event, owed, feeFromBox } = useCloseDay(place, onClosed);
	const [pieces, setPieces] = useState(null);
	const format = useFormat();
	const { control, setValue } = guide.form;
	const page = { guide, finish: t("screens.closeDay") };

	if (guide.page === "goods") {
		return (
			<GoodsPage
				{...page}
				title={t("day.close.leftTitle")}
				about={t("day.close.leftAbout")}
				rows={rows}
				Line={LeftoverLine}
			/>
		);
	}
	if (guide.page === "fee") {
		const about = owed
			? t("day.close.feeOwed", { event: event.name, amount: format.money(owed) })
			: t("day.close.feeAbout", { event: event.name });
		return (
			<GuidePage {...page} title={t("day.close.feeTitle")} about={about}>
				<FormField control={control} name="fee" label={t("day.close.feePaid")} as={MoneyField} />
				<FormField
					control={control}
					name="isFeeFromBox"
					label={t("day.close.feeFromBox")}
					as={Checkbox}
				/>
			</GuidePage>
		);
	}
	const about =
		feeFromBox > 0
			? t("day.close.countRest", { amount: format.money(feeFromBox) })
			: t("day.close.countAll");
	return (
		<GuidePage {...page} title={t("day.close.cashTitle")} about={about}>
			<FormField
				control={control}
				name="counted"
				label={t("day.close.cashCounted")}
				as={MoneyField}
				hint={
					box &&
					t("day.close.cashExpected", {
						expected: format.money(subtract(box.expected, feeFromBox)),
						float: format.money(box.float),
					})
				}
			/>
			<NotesAndCoins
				value={pieces}
				onChange={setPieces}
				onTotal={(total) => setValue("counted", total, { shouldDirty: true, shouldValidate: true })}
			/>
			{caveat ? <Notice icon="cloud-offline-outline" message={caveat} /> : null}
		</GuidePage>
	);
}
