/** How the stall takes money: its methods, tips, paying later, pre-orders and cash rounding. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { methodKey, methodName } from "@awning/core/sales/payments.js";
import { listedMethods, smallestCoins } from "@awning/core/sales/payMethods.js";
import { PAY_METHODS } from "@awning/core/sales/pricing.js";
import { METHOD_ICONS } from "../../../constants/orderLooks.js";
import { changeSetting } from "../../../hooks/account/changeSetting.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { dotted } from "../../../utils/format.js";
import PayMethodSheet from "../../sales/settings/PayMethodSheet.jsx";
import { AddButton, ListRow, RowSection, Screen, SelectField, SwitchRow } from "../../ui/index.js";

function MethodRow({ method, onEdit }) {
	const { money, number } = useFormat();
	const qr = useRecord("paymentQr", method.id);
	const { id, kind, feePercent, feeFixed, oneTap, hidden } = method;
	const row = { icon: METHOD_ICONS[kind], title: methodName(method) };
	if (!id && kind === "cash")
		return <ListRow {...row} subtitle={t("selling.methods.alwaysOffered")} />;
	const fee = [feePercent && `${number(feePercent)}%`, feeFixed && money(feeFixed)].filter(Boolean);
	const facts = [
		PAY_METHODS[kind],
		fee.length > 0 && t("selling.methods.feeOf", { fee: fee.join(" + ") }),
		oneTap && t("selling.methods.oneTap"),
		qr && t("selling.methods.hasQr"),
	];
	const about = id ? dotted(facts) : t("selling.methods.plainHint");
	return (
		<ListRow
			{...row}
			tone={hidden ? "neutral" : undefined}
			subtitle={hidden ? t("selling.methods.hidden") : about}
			onPress={() => onEdit({ ...method, name: row.title })}
		/>
	);
}

export default function PaymentsScreen() {
	const business = useBusiness();
	const format = useFormat();
	const [editing, edit] = useState(null);
	const roundings = [
		{ value: null, label: t("selling.rounding.none") },
		...smallestCoins(business.currency).map((coin) => ({
			value: coin,
			label: t("selling.rounding.toNearest", { coin: format.money(coin) }),
		})),
	];
	return (
		<Screen>
			<RowSection title={t("selling.methods.title")}>
				{listedMethods(business).map((method) => (
					<MethodRow key={method.id ?? methodKey(method)} method={method} onEdit={edit} />
				))}
			</RowSection>
			<AddButton
				variant="secondary"
				label={t("selling.methods.add")}
				onPress={() => edit({ name: "", kind: "bank" })}
			/>
			<RowSection title={t("selling.atCheckout")}>
				<SwitchRow
					icon="heart-outline"
					label={t("common.tips")}
					hint={t("selling.tipsHint")}
					value={business.takesTips}
					onChange={changeSetting("takesTips")}
				/>
				<SwitchRow
					icon="hourglass-outline"
					label={t("owed.payLater")}
					hint={t("selling.payLaterHint")}
					value={business.offersPayLater}
					onChange={changeSetting("offersPayLater")}
				/>
				<SwitchRow
					icon="calendar-outline"
					label={t("common.preOrders")}
					hint={t("selling.preOrdersHint")}
					value={business.takesPreOrders}
					onChange={changeSetting("takesPreOrders")}
				/>
			</RowSection>
			<SelectField
				label={t("common.cashRounding")}
				hint={t("selling.rounding.hint")}
				options={roundings}
				value={business.cashRounding}
				onChange={changeSetting("cashRounding")}
			/>
			{editing ? <PayMethodSheet method={editing} onClose={() => edit(null)} /> : null}
		</Screen>
	);
}
