/** The menu scan that is being checked, kept through a restart. */
import { createAccountStore } from "./accountStore.js";

/** `pageIds` name the photos, which the photo store holds and never uploads. */
const NO_SCAN = { drafts: [], pageIds: [] };

export default createAccountStore("scan", (set) => {
	const changeDrafts = (edit) => set(({ drafts }) => ({ drafts: drafts.map(edit) }));
	return {
		...NO_SCAN,
		addPage: (pageId) => set(({ pageIds }) => ({ pageIds: [...pageIds, pageId] })),
		addDrafts: (added) => set(({ drafts }) => ({ drafts: [...drafts, ...added] })),
		change: (id, changes) =>
			changeDrafts((draft) => (draft.id === id ? { ...draft, ...changes } : draft)),
		tickAll: (ticked) => changeDrafts((draft) => ({ ...draft, ticked })),
		clear: () => set(NO_SCAN),
	};
});
