/** A customer in the Owed list, with their balance. */
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { isPositive } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { DEBT_LOOKS } from "../../../constants/orderLooks.js";
import { useToday } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { dotted, formatDays } from "../../../utils/format.js";
import { ListRow, Pill } from "../../ui/index.js";

function DebtorRow({ debtor }) {
	const { id, customer, locationId, currency, orders, owed, overpaid, writtenOff } = debtor;
	const navigation = useNavigation();
	const records = useRecords("location");
	const format = useFormat();
	const money = (amount) => format.money(amount, currency);
	const facts = [
		t("common.orderCount", { count: orders.length }),
		formatDays({ from: orders[0].day, to: orders.at(-1).day }, useToday()),
		records.all("location").length > 1 && records.get("location", locationId)?.name,
	];
	return (
		<ListRow
			title={customer || t("owed.noName")}
			subtitle={dotted(facts)}
			trailing={isPositive(owed) ? money(owed) : null}
			onPress={() => navigation.navigate("Debtor", { debtorId: id, customer })}
		>
			{isPositive(overpaid) ? (
				<Pill
					{...DEBT_LOOKS.overpaid}
					label={t("owed.amountOverpaid", { amount: money(overpaid) })}
				/>
			) : null}
			{isPositive(writtenOff) ? (
				<Pill
					{...DEBT_LOOKS.writtenOff}
					label={t("owed.amountWrittenOff", { amount: money(writtenOff) })}
				/>
			) : null}
		</ListRow>
	);
}

export default memo(DebtorRow);
