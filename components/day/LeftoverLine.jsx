/** How much of an item is left, and what becomes of it. */
import { memo } from "react";
import { LEFTOVER_FATES } from "@awning/core/day/closing.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { nameOptions } from "../../utils/options.js";
import { Segments } from "../ui/index.js";
import GoodsCard from "./GoodsCard.jsx";

function LeftoverLine({ row, qty = row.left, fate = row.fate, unread, onEnter }) {
	const format = useFormat();
	const { item, stock, left } = row;
	return (
		<GoodsCard
			item={item}
			facts={[t("day.close.expected", { qty: format.qty(stock, item.unit) })]}
			label={t("day.close.itemLeft", { item: item.name })}
			value={qty}
			start={left}
			unread={unread}
			edited={qty !== left}
			onEnter={onEnter}
		>
			<Segments
				label={t("day.close.fateOf", { item: item.name })}
				options={nameOptions(LEFTOVER_FATES)}
				value={fate}
				onChange={(chosen) => onEnter(item.id, { fate: chosen })}
			/>
		</GoodsCard>
	);
}

export default memo(LeftoverLine);
