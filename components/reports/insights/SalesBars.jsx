/** Rows of `{ id, name, sales, share }`, with their `qty` or their `orders`, as bars. */
import { useFormat } from "../../../hooks/data/useFormat.js";
import { dotted, plural } from "../../../utils/format.js";
import Bars from "./Bars.jsx";

const shareOfSales = (percent) => `${percent} of sales`;

export default function SalesBars({ rows, describeShare = shareOfSales, ...rest }) {
	const format = useFormat();
	const hintOf = ({ qty, orders, share, fees }) =>
		dotted([
			qty && `${format.number(qty)} sold`,
			orders && plural(orders, "order"),
			share > 0 && describeShare(format.percent(share)),
			fees > 0 && `${format.money(fees)} in fees`,
		]);
	const describe = (row) => ({ label: row.name, text: format.money(row.sales), hint: hintOf(row) });
	return <Bars rows={rows} figure="sales" describe={describe} {...rest} />;
}
