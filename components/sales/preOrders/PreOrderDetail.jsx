/** A pre-order, with all that can still be done to it. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { isPositive } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { depositOn, leftToPay } from "@awning/core/sales/preOrders.js";
import { usePreOrderActions } from "../../../hooks/sales/usePreOrders.js";
import { Button, Columns, ListRow, Notice, Row, RowGroup, Screen } from "../../ui/index.js";
import CancelSheet from "./CancelSheet.jsx";
import DepositSheet from "./DepositSheet.jsx";
import PickupSheet from "./PickupSheet.jsx";
import PreOrderCard from "./PreOrderCard.jsx";
import PreOrderLog from "./PreOrderLog.jsx";
import StartSheet from "./StartSheet.jsx";

const SHEETS = {
	start: StartSheet,
	deposit: DepositSheet,
	change: PickupSheet,
	cancel: CancelSheet,
};

function Changes({ preOrder, actions: { mayReopen, reopen }, onOpen }) {
	const isOpen = preOrder.status === "open";
	const row = (icon, title, onPress) => ({ icon, title, onPress });
	const rows = [
		isOpen &&
			isPositive(leftToPay(preOrder)) &&
			row("cash-outline", t("preOrders.takeDeposit"), () => onOpen("deposit")),
		isOpen && row("create-outline", t("preOrders.changeDetails"), () => onOpen("change")),
		isOpen && {
			...row("ban-outline", t("preOrders.cancel.title"), () => onOpen("cancel")),
			danger: true,
		},
		preOrder.status === "cancelled" &&
			isPositive(depositOn(preOrder)) &&
			row("arrow-undo-outline", t("preOrders.returnDeposit"), () => onOpen("cancel")),
		mayReopen && row("arrow-redo-outline", t("preOrders.reopen.action"), reopen),
	];
	return (
		<RowGroup>
			{rows.filter(Boolean).map((shown) => (
				<ListRow key={shown.title} {...shown} />
			))}
		</RowGroup>
	);
}

export default function PreOrderDetail({ preOrder }) {
	const { id, status } = preOrder;
	const navigation = useNavigation();
	const actions = usePreOrderActions(preOrder);
	const { lockedReason, share } = actions;
	const [opened, open] = useState(null);
	const OpenSheet = SHEETS[opened];
	const footers = {
		open: (
			<Row align="stretch">
				<Button
					grow
					variant="secondary"
					icon="share-outline"
					label={t("common.share")}
					onPress={share}
				/>
				<Button
					grow
					label={t("preOrders.start.title")}
					disabled={Boolean(lockedReason)}
					onPress={() => open("start")}
				/>
			</Row>
		),
		started: (
			<Button
				icon="receipt-outline"
				label={t("preOrders.openOrder")}
				onPress={() => navigation.navigate("Order", { orderId: id })}
			/>
		),
	};
	return (
		<Screen spread footer={footers[status]}>
			{lockedReason ? <Notice message={lockedReason} /> : null}
			<Columns>
				<PreOrderCard preOrder={preOrder} />
				<>
					{lockedReason ? null : <Changes preOrder={preOrder} actions={actions} onOpen={open} />}
					<PreOrderLog preOrder={preOrder} actions={actions} />
				</>
			</Columns>
			{OpenSheet ? <OpenSheet preOrder={preOrder} onClose={() => open(null)} /> : null}
		</Screen>
	);
}
