/** An order's ticket, proof photo and change log, with all that can still be done to it. */
import { useState } from "react";
import { useOrderActions } from "../../hooks/useOrderActions.js";
import Photo from "../shared/Photo.jsx";
import PhotoField from "../shared/PhotoField.jsx";
import {
	Button,
	ListRow,
	Notice,
	Row,
	RowGroup,
	Screen,
	SectionLabel,
	Stack,
} from "../ui/index.js";
import ChangeLog from "./ChangeLog.jsx";
import MethodSheet from "./MethodSheet.jsx";
import RefundSheet from "./RefundSheet.jsx";
import Ticket from "./Ticket.jsx";
import VoidSheet from "./VoidSheet.jsx";

const SHEETS = { method: MethodSheet, refund: RefundSheet, void: VoidSheet };
const PROOF = "Proof photo";

export default function OrderDetail({ order }) {
	const { lockedReason, canRefund, canVoid, share, setProof } = useOrderActions(order);
	const [opened, open] = useState(null);
	const OpenSheet = SHEETS[opened];
	const takesProof = !lockedReason && order.payMethod !== "cash";
	const footer = (
		<Row>
			{canRefund ? (
				<Button grow variant="secondary" label="Refund" onPress={() => open("refund")} />
			) : null}
			<Button grow icon="share-outline" label="Share receipt" onPress={share} />
		</Row>
	);
	return (
		<Screen footer={footer}>
			{lockedReason && !order.voided ? <Notice message={lockedReason} /> : null}
			<Ticket order={order} />
			{order.proofPhotoId || takesProof ? (
				<Stack>
					<SectionLabel>{PROOF}</SectionLabel>
					{lockedReason ? (
						<Photo photoId={order.proofPhotoId} label={PROOF} />
					) : (
						<PhotoField hideLabel label={PROOF} value={order.proofPhotoId} onChange={setProof} />
					)}
				</Stack>
			) : null}
			{lockedReason ? null : (
				<RowGroup>
					<ListRow
						icon="swap-horizontal"
						title="Correct payment method"
						subtitle="It was paid another way"
						onPress={() => open("method")}
					/>
					{canVoid ? (
						<ListRow
							danger
							icon="ban-outline"
							title="Void order"
							subtitle="Cancel the whole sale"
							onPress={() => open("void")}
						/>
					) : null}
				</RowGroup>
			)}
			<ChangeLog order={order} />
			{OpenSheet ? <OpenSheet order={order} onClose={() => open(null)} /> : null}
		</Screen>
	);
}
