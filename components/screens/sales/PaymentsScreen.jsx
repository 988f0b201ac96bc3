/** How the stall takes money: its methods, tips, paying later, pre-orders and cash rounding. */
import { useState } from "react";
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
	if (!id && kind === "cash") return <ListRow {...row} subtitle="Always offered" />;
	const fee = [feePercent && `${number(feePercent)}%`, feeFixed && money(feeFixed)].filter(Boolean);
	const facts = [
		PAY_METHODS[kind],
		fee.length > 0 && `Fee ${fee.join(" + ")}`,
		oneTap && "One tap",
		qr && "QR code",
	];
	const about = id ? dotted(facts) : "Name it, give it a fee or a QR code, or hide it";
	return (
		<ListRow
			{...row}
			tone={hidden ? "neutral" : undefined}
			subtitle={hidden ? "Hidden at checkout" : about}
			onPress={() => onEdit({ ...method, name: row.title })}
		/>
	);
}

export default function PaymentsScreen() {
	const business = useBusiness();
	const format = useFormat();
	const [editing, edit] = useState(null);
	const roundings = [
		{ value: null, label: "Don't round" },
		...smallestCoins(business.currency).map((coin) => ({
			value: coin,
			label: `To the nearest ${format.money(coin)}`,
		})),
	];
	return (
		<Screen>
			<RowSection title="Methods">
				{listedMethods(business).map((method) => (
					<MethodRow key={method.id ?? methodKey(method)} method={method} onEdit={edit} />
				))}
			</RowSection>
			<AddButton
				variant="secondary"
				label="Add a method"
				onPress={() => edit({ name: "", kind: "bank" })}
			/>
			<RowSection title="At checkout">
				<SwitchRow
					icon="heart-outline"
					label="Tips"
					hint="Record tips and change that is kept, apart from sales"
					value={business.takesTips}
					onChange={changeSetting("takesTips")}
				/>
				<SwitchRow
					icon="hourglass-outline"
					label="Pay later"
					hint="Sell to a named customer, and keep track of what they owe"
					value={business.offersPayLater}
					onChange={changeSetting("offersPayLater")}
				/>
				<SwitchRow
					icon="calendar-outline"
					label="Pre-orders"
					hint="Take orders for a later pickup, with or without a deposit"
					value={business.takesPreOrders}
					onChange={changeSetting("takesPreOrders")}
				/>
			</RowSection>
			<SelectField
				label="Cash rounding"
				hint="Choose your smallest coin. Other methods pay the exact total."
				options={roundings}
				value={business.cashRounding}
				onChange={changeSetting("cashRounding")}
			/>
			{editing ? <PayMethodSheet method={editing} onClose={() => edit(null)} /> : null}
		</Screen>
	);
}
