/**
 * A location's page for customers. It keeps its `pageKey`, the end of its link, while `showsPage`
 * is off, so that a printed poster works again.
 */
import { z } from "zod";

export const pageSwitchSchema = z.object({ showsPage: z.boolean() });

export const isPageOpen = (location) =>
	Boolean(location?.showsPage) && location.active && !location.readOnly;

/** Null unless the page is open. */
export const pageLink = (location, serverUrl) =>
	isPageOpen(location) ? `${serverUrl}/s/${location.pageKey}` : null;

/** The server makes each key, so that nobody can take over a link that another stall gave up. */
export function switchPage(draft, id, { showsPage }, spareKey) {
	const location = draft.need("location", id);
	draft.put("location", { ...location, showsPage, pageKey: location.pageKey ?? spareKey });
}

export const replacePageKey = (draft, id, pageKey) =>
	draft.put("location", { ...draft.need("location", id), pageKey });
