/** Moves between locations that would cover a shortfall. Each opens a transfer, filled in. */
import { useState } from "react";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import TransferSheet from "../../stock/TransferSheet.jsx";
import { Button, Card, Text } from "../../ui/index.js";
import AdviceCard from "./AdviceCard.jsx";

const KIND = translated({
	name: phrase("advice.transfer.name"),
	icon: "swap-horizontal",
	tone: "success",
});
const PAGE = 5;

function describe({ item, from, to, qty }, format) {
	const amount = (value) => format.qty(value, item.unit);
	const place = to.location.name;
	const stock = amount(to.stock);
	const short = amount(to.short);
	const need = to.event
		? t("advice.transfer.needForEvent", { place, stock, short, event: to.event.name })
		: t("advice.transfer.need", { place, stock, short });
	const spare = t("advice.transfer.spare", {
		place: from.location.name,
		stock: amount(from.stock),
		spare: amount(from.spare),
	});
	return {
		title: t("advice.transfer.title", {
			qty: amount(qty),
			name: item.name,
			place,
		}),
		lines: [`${need} ${spare}`],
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
					<Text tone="secondary">{t("advice.transfer.none")}</Text>
				</Card>
			) : null}
			{transfers.slice(0, shown).map((move) => (
				<AdviceCard
					key={move.id}
					kind={KIND}
					{...describe(move, format)}
					action={t("advice.transfer.action")}
					onPress={() => setOpen(move)}
				/>
			))}
			{transfers.length > shown ? (
				<Button
					variant="secondary"
					label={t("advice.transfer.showMore", { count: transfers.length - shown })}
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
