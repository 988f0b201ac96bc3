/** An order's ticket, proof photo and change log, with all that can still be done to it. */
import { useState } from "react";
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
const PROOF = "Proof photo";

function Proof({ order, onChange }) {
	const { proofPhotoId } = order;
	const isCash = paymentsOf(order).every(({ kind }) => kind === "cash");
	if (!proofPhotoId && (!onChange || isCash)) return null;
	return (
		<Stack>
			<SectionLabel>{PROOF}</SectionLabel>
			{onChange ? (
				<PhotoField hideLabel label={PROOF} value={proofPhotoId} onChange={onChange} />
			) : (
				<Photo photoId={proofPhotoId} label={PROOF} />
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
					title="Correct payment method"
					subtitle={takesTips ? "Or add a tip that came later" : "It was paid another way"}
					onPress={() => onOpen("method")}
				/>
			) : null}
			{canVoid ? (
				<ListRow
					danger
					icon="ban-outline"
					title="Void order"
					subtitle="Cancel the whole sale"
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
				<Button grow variant="secondary" label="Refund" onPress={() => open("refund")} />
			) : null}
			<Button grow icon="share-outline" label="Receipt" onPress={() => open("receipt")} />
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
