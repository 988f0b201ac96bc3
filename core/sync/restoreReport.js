/** What the owner is told after a restore: what the phones sent again, and what they couldn't. */
import { DAY } from "../base/days.js";

/** How long a phone keeps what the server has confirmed. */
export const REPEAT_DAYS = 14;

export const LOST_PHOTO = "POST /media";

const ID = "latest";

/** The report of a restore that phones may still add to, if there is one. */
export function openReport(records, now) {
	const report = records.get("restore", ID);
	return report?.noticedAt > now - REPEAT_DAYS * DAY ? report : undefined;
}

/**
 * Names the sender in the report, and counts a command's type or a route under `cameBack` or `lost`.
 * Work that was `answeredAt` a time after the last restore tells of a new one.
 */
export function addToReport(draft, { memberId, now, answeredAt }, list, key) {
	const open = openReport(draft, now);
	const isNew = !open || answeredAt > open.noticedAt;
	const report = isNew ? { id: ID, noticedAt: now, memberIds: [], cameBack: {}, lost: {} } : open;
	draft.put("restore", {
		...report,
		...(list && { [list]: { ...report[list], [key]: (report[list][key] ?? 0) + 1 } }),
		memberIds: [...new Set([...report.memberIds, memberId])],
		updatedAt: now,
	});
}
