/** An order's ticket, proof photo and change log, with all that can still be done to it. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { isAtSale, paymentsOf } from "@awning/core/sales/payments.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useOrderActions } from "../../../hooks/sales/useOrderActions.js";
import Photo from "../../photos/Photo.jsx";
import PhotoField from "../../photos/PhotoField.jsx";
import {
	Button,
	Columns,
	ListRow,
	Notice,
	Row,
	RowGroup,
	Screen,
	SectionLabel,
	Stack,
} from "../../ui/index.js";
import { DebtCorrections, SettleButton } from "../owed/OrderDebt.jsx";
import ChangeLog from "./ChangeLog.jsx";
import MethodSheet from "./MethodSheet.jsx";
import ReceiptSheet from "./ReceiptSheet.jsx";
import RefundSheet from "./RefundSheet.jsx";
import Ticket from "./Ticket.jsx";
import UndoRows from "./UndoRows.jsx";
import VoidSheet from "./VoidSheet.jsx";

const SHEETS = { method: MethodSheet, receipt: ReceiptSheet, refund: RefundSheet, void: VoidSheet };

function Proof({ order, onChange }) {
	const { proofPhotoId } = order;
	const isCash = paymentsOf(order).every(({ kind }) => kind === "cash");
	if (!proofPhotoId && (!onChange || isCash)) return null;
	const label = t("payment.proofPhoto");
	return (
		<Stack>
			<SectionLabel>{label}</SectionLabel>
			{onChange ? (
				<PhotoField hideLabel label={label} value={proofPhotoId} onChange={onChange} />
			) : (
				<Photo photoId={proofPhotoId} label={label} />
			)}
		</Stack>
	);
}

function Corrections({ order, canVoid, onOpen }) {
	const { takesTips } = useBusiness();
	const wasPaid = paymentsOf(order).some(isAtSale);
	if (!wasPaid && !canVoid) return null;
	return (
		<RowGroup>
			{wasPaid ? (
				<ListRow
					icon="swap-horizontal"
					title={t("orders.method.title")}
					subtitle={takesTips ? t("orders.method.orTip") : t("orders.method.hint")}
					onPress={() => onOpen("method")}
				/>
			) : null}
			{canVoid ? (
				<ListRow
					danger
					icon="ban-outline"
					title={t("orders.void.title")}
					subtitle={t("orders.void.hint")}
					onPress={() => onOpen("void")}
				/>
			) : null}
		</RowGroup>
	);
}

export default function OrderDetail({ order }) {
	const { lockedReason, canChange, canRefund, canVoid, undoable, undo, setProof } =
		useOrderActions(order);
	const [opened, open] = useState(null);
	const OpenSheet = SHEETS[opened];
	const footer = (
		<Row>
			{canRefund ? (
				<Button
					grow
					variant="secondary"
					label={t("orders.refund.start")}
					onPress={() => open("refund")}
				/>
			) : null}
			<Button
				grow
				icon="share-outline"
				label={t("orders.receipt.title")}
				onPress={() => open("receipt")}
			/>
		</Row>
	);
	return (
		<Screen spread footer={footer}>
			{lockedReason ? <Notice message={lockedReason} /> : null}
			<SettleButton order={order} />
			<Columns>
				<Ticket order={order} />
				<>
					<Proof order={order} onChange={canChange ? setProof : null} />
					{canChange ? <Corrections order={order} canVoid={canVoid} onOpen={open} /> : null}
					<DebtCorrections order={order} />
					<UndoRows order={order} entries={undoable} onUndo={undo} />
					<ChangeLog order={order} />
				</>
			</Columns>
			{OpenSheet ? <OpenSheet order={order} onClose={() => open(null)} /> : null}
		</Screen>
	);
}
