/** Rows of `{ id, name, sales, share }`, with their `qty` or their `orders`, as bars. */
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { dotted } from "../../../utils/format.js";
import Bars from "./Bars.jsx";

const shareOfSales = (percent) => t("reports.shareOfSales", { percent });

export default function SalesBars({ rows, describeShare = shareOfSales, ...rest }) {
	const format = useFormat();
	const hintOf = ({ qty, orders, share, fees }) =>
		dotted([
			qty && t("reports.sold", { qty: Number(qty) }),
			orders && t("common.orderCount", { count: Number(orders) }),
			share > 0 && describeShare(format.percent(share)),
			fees > 0 && t("reports.byMethod.fees", { amount: format.money(fees) }),
		]);
	const describe = (row) => ({ label: row.name, text: format.money(row.sales), hint: hintOf(row) });
	return <Bars rows={rows} figure="sales" describe={describe} {...rest} />;
}
