/** Close's pages: the leftovers, the market's fee, and the cash. */
import { useState } from "react";
import { subtract } from "@awning/core/base/decimal.js";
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
	const page = { guide, finish: "Close the day" };

	if (guide.page === "goods") {
		return (
			<GoodsPage
				{...page}
				title="What is left over?"
				about="Waste and what you give away come out of stock, and off today's profit."
				rows={rows}
				Line={LeftoverLine}
			/>
		);
	}
	if (guide.page === "fee") {
		const about = owed
			? `You owe ${event.name} ${format.money(owed)}. Profit counts it once, whether you pay now or later.`
			: `Enter what you paid today for your place at ${event.name}.`;
		return (
			<GuidePage {...page} title="Did you pay the fee?" about={about}>
				<FormField control={control} name="fee" label="Fee paid" as={MoneyField} />
				<FormField
					control={control}
					name="isFeeFromBox"
					label="Paid from the cash box"
					as={Checkbox}
				/>
			</GuidePage>
		);
	}
	const about =
		feeFromBox > 0
			? `Take out the fee of ${format.money(feeFromBox)}. Then count the rest, float included.`
			: "Count all of it, float included.";
	return (
		<GuidePage {...page} title="How much cash is in the box?" about={about}>
			<FormField
				control={control}
				name="counted"
				label="Cash counted"
				as={MoneyField}
				hint={
					box &&
					`Expected ${format.money(subtract(box.expected, feeFromBox))}, with a float of ${format.money(box.float)}.`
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
