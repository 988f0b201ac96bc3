/** How much of an item was made or brought. */
import { memo } from "react";
import { useFormat } from "../../hooks/data/useFormat.js";
import GoodsCard from "./GoodsCard.jsx";

function OpeningLine({ row: { item, stock, isMade, planned }, qty, unread, onEnter }) {
	const format = useFormat();
	const value = qty ?? (planned === "0" ? "" : planned);
	const wanted = format.qty(planned, item.unit);
	const facts = [
		`${format.qty(stock, item.unit)} in stock`,
		planned !== "0" && (isMade ? `Plan: make ${wanted}` : `Plan: bring ${wanted}`),
	];
	return (
		<GoodsCard
			item={item}
			facts={facts.filter(Boolean)}
			label={isMade ? `${item.name} made` : `${item.name} brought`}
			value={value}
			start="0"
			unread={unread}
			edited={value > 0}
			onEnter={onEnter}
		/>
	);
}

export default memo(OpeningLine);
