/** A menu scan: its pages, the drafts read from them, and saving those that are ticked. */
import { useCallback, useMemo, useState } from "react";
import { productRowSchema } from "@awning/core/importing/products.js";
import { draftsFrom, draftFaults, findOnMenu } from "@awning/core/importing/scanDrafts.js";
import { newId } from "../../services/device/ids.js";
import importService from "../../services/importService.js";
import { syncNow } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { plural } from "../../utils/format.js";
import { useAction } from "../forms/useAction.js";
import { useRecords } from "../data/useRecords.js";
import { useServices } from "../data/useServices.js";

export function useMenuScan() {
	const { files } = useServices();
	const records = useRecords("product");
	const [drafts, setDrafts] = useState([]);
	const [pages, setPages] = useState([]);
	const [reading, setReading] = useState(null);
	const [failure, setFailure] = useState(null);
	const [editing, setEditing] = useState(null);
	const [savedCount, setSavedCount] = useState(0);
	const faults = useMemo(() => draftFaults(drafts), [drafts]);
	const ticked = drafts.filter((draft) => draft.ticked);

	async function read(photo) {
		setReading(photo);
		setFailure(null);
		try {
			const items = await importService.scanMenu(await files.formPart(photo.uri, "menu.jpg"));
			if (items.length === 0) return setFailure({ photo });
			const added = draftsFrom(records, drafts, items, newId);
			// The list stays open to edits while a page is read.
			setDrafts((current) => [...current, ...added]);
			if (added.length > 0) setPages((current) => [...current, photo]);
			if (added.length === 0) toast("Nothing new on that page", { tone: "info" });
			else if (drafts.length > 0) toast(`${plural(added.length, "dish", "dishes")} added below`);
		} catch (error) {
			setFailure({ photo, error });
		} finally {
			setReading(null);
		}
	}

	const [save, isSaving] = useAction(async () => {
		const faulty = ticked.find(({ id }) => faults.has(id));
		if (faulty) return setEditing(faulty);
		await importService.saveItems(ticked.map((draft) => productRowSchema.parse(draft)));
		await syncNow();
		setSavedCount(ticked.length);
	});

	const change = useCallback(
		(id, changes) =>
			setDrafts((current) =>
				current.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)),
			),
		[],
	);

	return {
		drafts,
		pages,
		reading,
		failure,
		faults,
		editing,
		savedCount,
		isSaving,
		tickedCount: ticked.length,
		onMenu: useMemo(() => findOnMenu(records.all("product")), [records]),
		read,
		save,
		change,
		edit: setEditing,
		tickAll: (value) => setDrafts(drafts.map((draft) => ({ ...draft, ticked: value }))),
		finishEdit(row) {
			const checked = { ...row, ticked: true, doubtful: false };
			if (editing.id) change(editing.id, checked);
			else setDrafts((current) => [...current, { ...checked, id: newId() }]);
			setEditing(null);
		},
	};
}
