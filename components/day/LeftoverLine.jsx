/** How much of an item is left, and what becomes of it. */
import { memo } from "react";
import { LEFTOVER_FATES } from "@awning/core/day/closing.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { nameOptions } from "../../utils/options.js";
import { Segments } from "../ui/index.js";
import GoodsCard from "./GoodsCard.jsx";

const FATES = nameOptions(LEFTOVER_FATES);

function LeftoverLine({ row, qty = row.left, fate = row.fate, unread, onEnter }) {
	const format = useFormat();
	const { item, stock, left } = row;
	return (
		<GoodsCard
			item={item}
			facts={[`Expected ${format.qty(stock, item.unit)}`]}
			label={`${item.name} left`}
			value={qty}
			start={left}
			unread={unread}
			edited={qty !== left}
			onEnter={onEnter}
		>
			<Segments
				label={`What becomes of ${item.name}`}
				options={FATES}
				value={fate}
				onChange={(chosen) => onEnter(item.id, { fate: chosen })}
			/>
		</GoodsCard>
	);
}

export default memo(LeftoverLine);
