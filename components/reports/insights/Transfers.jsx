/** Moves between locations that would cover a shortfall. Each opens a transfer, filled in. */
import { useState } from "react";
import { useFormat } from "../../../hooks/data/useFormat.js";
import TransferSheet from "../../stock/TransferSheet.jsx";
import { Button, Card, Text } from "../../ui/index.js";
import AdviceCard from "./AdviceCard.jsx";

const KIND = { name: "Transfer", icon: "swap-horizontal", tone: "success" };
const PAGE = 5;

function describe({ item, from, to, qty }, format) {
	const amount = (value) => format.qty(value, item.unit);
	const purpose = to.event ? ` for ${to.event.name}` : "";
	return {
		title: `Move ${amount(qty)} of ${item.name} to ${to.location.name}`,
		lines: [
			`${to.location.name} has ${amount(to.stock)} and needs ${amount(to.short)} more${purpose}. ${from.location.name} has ${amount(from.stock)} and can spare ${amount(from.spare)}.`,
		],
	};
}

export default function Transfers({ transfers }) {
	const format = useFormat();
	const [shown, setShown] = useState(PAGE);
	const [open, setOpen] = useState(null);
	return (
		<>
			{transfers.length === 0 ? (
				<Card>
					<Text tone="secondary">No location is short of something that another can spare.</Text>
				</Card>
			) : null}
			{transfers.slice(0, shown).map((move) => (
				<AdviceCard
					key={move.id}
					kind={KIND}
					{...describe(move, format)}
					action="Move the stock"
					onPress={() => setOpen(move)}
				/>
			))}
			{transfers.length > shown ? (
				<Button
					variant="secondary"
					label={`Show more (${transfers.length - shown})`}
					onPress={() => setShown(shown + PAGE)}
				/>
			) : null}
			{open ? (
				<TransferSheet
					itemId={open.item.id}
					fromLocationId={open.from.location.id}
					toLocationId={open.to.location.id}
					qty={open.qty}
					onClose={() => setOpen(null)}
				/>
			) : null}
		</>
	);
}
