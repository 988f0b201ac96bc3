/** A menu scan: its pages, the drafts read from them, and saving those that are ticked. */
import { useMemo, useState } from "react";
import { productRowSchema } from "@awning/core/importing/products.js";
import { draftsFrom, draftFaults, findOnMenu } from "@awning/core/importing/scanDrafts.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { newId } from "../../services/device/ids.js";
import importService from "../../services/importService.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { dismissPhotos, keepPhoto } from "../../src/stores/usePhotoStore.js";
import useScanStore from "../../src/stores/useScanStore.js";
import { syncNow } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { showFailure, useAction } from "../forms/useAction.js";
import { useRecords } from "../data/useRecords.js";
import { useServices } from "../data/useServices.js";
import { useScanPages } from "./useScanPages.js";

const START_OVER = translated({
	title: phrase("scan.startOver.title"),
	message: phrase("scan.startOver.message"),
	action: phrase("scan.startOver.discard"),
	cancel: phrase("scan.startOver.keep"),
	danger: true,
});

const { addDrafts, addPage, change, clear, tickAll } = useScanStore.getState();

async function forgetScan() {
	const { pageIds } = useScanStore.getState();
	clear();
	await dismissPhotos(pageIds);
}

export function useMenuScan() {
	const { files } = useServices();
	const records = useRecords("product");
	const drafts = useScanStore((scan) => scan.drafts);
	const pages = useScanPages(useScanStore((scan) => scan.pageIds));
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
			const earlier = useScanStore.getState().drafts;
			const added = draftsFrom(records, earlier, items, newId);
			if (added.length === 0) return toast(t("scan.pages.nothingNew"), { tone: "info" });
			// On a full phone, the dishes can still be checked without their photo.
			const pageId = await keepPhoto(photo.uri).catch(showFailure);
			if (pageId) addPage(pageId);
			addDrafts(added.map((draft) => ({ ...draft, pageId })));
			if (earlier.length > 0) toast(t("scan.pages.added", { count: added.length }));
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
		await forgetScan();
	});

	const [startOver] = useAction(async () => {
		if (!(await confirm(START_OVER))) return;
		setFailure(null);
		await forgetScan();
	});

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
		tickAll,
		startOver,
		pageOf: (draft) => pages.find((page) => page.id === draft.pageId),
		finishEdit(row) {
			const checked = { ...row, ticked: true, doubtful: false };
			if (editing.id) change(editing.id, checked);
			else addDrafts([{ ...checked, id: newId() }]);
			setEditing(null);
		},
	};
}
