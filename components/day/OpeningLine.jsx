/** How much of an item was made or brought. */
import { memo } from "react";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import GoodsCard from "./GoodsCard.jsx";

function OpeningLine({ row: { item, stock, isMade, planned }, qty, unread, onEnter }) {
	const format = useFormat();
	const value = qty ?? (planned === "0" ? "" : planned);
	const wanted = format.qty(planned, item.unit);
	const facts = [
		t("day.open.inStock", { qty: format.qty(stock, item.unit) }),
		planned !== "0" &&
			(isMade ? t("day.open.planMake", { qty: wanted }) : t("day.open.planBring", { qty: wanted })),
	];
	return (
		<GoodsCard
			item={item}
			facts={facts.filter(Boolean)}
			label={
				isMade
					? t("day.open.made", { item: item.name })
					: t("day.open.brought", { item: item.name })
			}
			value={value}
			start="0"
			unread={unread}
			edited={value > 0}
			onEnter={onEnter}
		/>
	);
}

export default memo(OpeningLine);
