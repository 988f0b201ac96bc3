/** A CSV import, from choosing the file through its questions and preview to saving it. */
import { useState } from "react";
import { readImport } from "@awning/core/importing/csv/readImport.js";
import { checkFileSize, readTable } from "@awning/core/importing/csv/table.js";
import { CURRENCIES } from "@awning/core/base/currencies.js";
import { matchSales, previewItems, previewSales } from "@awning/core/importing/preview.js";
import importService from "../../services/importService.js";
import useMatchStore from "../../src/stores/useMatchStore.js";
import { syncNow } from "../../src/stores/useSyncStore.js";
import { useAction } from "../forms/useAction.js";
import { useToday } from "../account/useBusiness.js";
import { useLocation } from "../account/useLocation.js";
import { useProgress } from "./useProgress.js";
import { useRecords } from "../data/useRecords.js";
import { useServices } from "../data/useServices.js";

const START = { stage: "start" };

/** `stage` is "start", "question", "match", "preview" or "done". */
export function useImport() {
	const { documents, files } = useServices();
	const { location } = useLocation();
	const records = useRecords("product");
	const today = useToday();
	const [work, progress] = useProgress();
	const [trail, setTrail] = useState([START]);
	const [isReading, setIsReading] = useState(false);
	const [choices, setChoices] = useState(() => new Map(useMatchStore.getState().matches));
	const step = trail[trail.length - 1];

	async function withSalesPreview(matched, span) {
		const preview = await work(previewSales(records, matched.sales, choices, location.id), span);
		return { ...matched, stage: "preview", preview };
	}

	async function interpret(file, answers) {
		const currencyDigits = CURRENCIES[records.business.currency].digits;
		const read = await work(readImport(file.table, { ...answers, currencyDigits }), [0.25, 0.75]);
		const { kind, question, skipped } = read;
		const next = { file, answers, kind };
		if (question) return { ...next, stage: "question", question };
		if (kind === "items") {
			const preview = await work(previewItems(records, read.rows), [0.75, 1]);
			return { ...next, stage: "preview", preview, skipped };
		}
		const sales = await work(matchSales(records, read, today), [0.75, 0.85]);
		const matched = { ...next, stage: "match", sales, skipped: sales.skipped };
		return sales.unknown.length > 0 ? matched : withSalesPreview(matched, [0.85, 1]);
	}

	async function advance(findNext) {
		setIsReading(true);
		try {
			const next = await findNext();
			setTrail([START, ...trail.slice(1), next]);
		} catch (error) {
			setTrail([{ ...START, problem: error.message }]);
		} finally {
			setIsReading(false);
		}
	}

	const [chooseFile] = useAction(async () => {
		const picked = await documents.pickCsv();
		if (!picked) return;
		await advance(async () => {
			checkFileSize(picked.size);
			const table = await work(readTable(await files.readBytes(picked.uri)), [0, 0.25]);
			return interpret({ name: picked.name, table }, {});
		});
	});

	const [save, isSaving] = useAction(async () => {
		const { kind, preview, skipped } = step;
		if (kind === "items") await importService.saveItems(preview.rows);
		else {
			await importService.saveSales(preview.rows, location.id);
			useMatchStore.getState().remember(choices);
		}
		await syncNow();
		setTrail([{ stage: "done", kind, preview, skipped }]);
	});

	return {
		...step,
		hasAnswers: trail.length > 2 || step.stage === "match",
		isReading,
		progress,
		choices,
		isSaving,
		chooseFile,
		save,
		answer: (more) => advance(() => interpret(step.file, { ...step.answers, ...more })),
		choose: (names, choice) =>
			setChoices(new Map([...choices, ...names.map(({ key }) => [key, choice])])),
		finishMatching: () => advance(() => withSalesPreview(step)),
		back: () => setTrail(trail.slice(0, -1)),
		startOver: () => setTrail([START]),
	};
}
