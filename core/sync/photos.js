/** Which records hold photos. A record has only the photo's id, which the phone makes. */
import { z } from "zod";
import * as field from "../base/fields.js";
import { phrase, translated } from "../language/messages.js";

export const PHOTO_HOLDERS = translated({
	order: { key: "proofPhotoId", label: phrase("sync.photo.proof") },
	expense: { key: "receiptPhotoId", label: phrase("sync.photo.receipt") },
});

/** An upload names the one record that its photo is for, and only that record ever shows it. */
export const attachmentSchema = z.object({
	id: field.id,
	kind: field.oneOf(PHOTO_HOLDERS),
	recordId: field.id,
});

export const photoPath = (id) => `/media/${id}`;

/** The `{ id, kind, recordId }` of each photo that these commands put on a record. */
export const attachmentsOf = (commands) =>
	commands.flatMap(({ id, payload }) => {
		if (payload.proofPhotoId) {
			return { id: payload.proofPhotoId, kind: "order", recordId: payload.orderId ?? id };
		}
		if (payload.receiptPhotoId) {
			return { id: payload.receiptPhotoId, kind: "expense", recordId: payload.id };
		}
		return [];
	});

/** The member who gave an order its present proof photo. */
export const proofAuthorOf = (order) =>
	order.log.findLast(({ type }) => type === "proof")?.memberId ?? order.rungById ?? order.staffId;
