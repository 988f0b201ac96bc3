/** An import, from choosing the file through its questions and preview to saving it. */
import { useState } from "react";
import { CURRENCIES } from "@awning/core/base/currencies.js";
import { openFile } from "@awning/core/importing/csv/openFile.js";
import { readImport } from "@awning/core/importing/csv/readImport.js";
import { checkFileSize } from "@awning/core/importing/csv/table.js";
import { previewIngredients } from "@awning/core/importing/ingredients.js";
import { matchSales, previewItems, previewSales } from "@awning/core/importing/preview.js";
import { previewRecipes } from "@awning/core/importing/recipes.js";
import { t } from "@awning/core/language/messages.js";
import { newId } from "../../services/device/ids.js";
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
const PREVIEWS = { items: previewItems, ingredients: previewIngredients, recipes: previewRecipes };
const SAVES = {
	items: importService.saveItems,
	ingredients: importService.saveIngredients,
	recipes: importService.saveRecipes,
	sales: importService.saveSales,
};

/** `stage` is "start", "question", "match", "preview" or "done". */
export function useImport() {
	const { documents, files } = useServices();
	const { location } = useLocation();
	const records = useRecords("product", "item", "recipe", "level");
	const today = useToday();
	const [work, progress] = useProgress();
	const [trail, setTrail] = useState([START]);
	const [isReading, setIsReading] = useState(false);
	const [pasted, setPasted] = useState("");
	const [choices, setChoices] = useState(() => new Map(useMatchStore.getState().matches));
	const step = trail[trail.length - 1];

	const contextFor = ({ namesakes = "likely", tax }) => ({
		namesakes,
		taxIncluded: tax && tax === "included",
		locationId: location.id,
		at: Date.now(),
		day: today,
		newId,
	});

	async function withSalesPreview(matched, span) {
		const preview = await work(previewSales(records, matched.sales, choices, location.id), span);
		return { ...matched, stage: "preview", preview };
	}

	async function interpret(file, answers) {
		const currencyDigits = CURRENCIES[records.business.currency].digits;
		const read = await work(readImport(file, { ...answers, currencyDigits }), [0.25, 0.75]);
		const { kind, question, ignored, untotalled } = read;
		const next = { file, answers, kind, ignored, untotalled };
		if (question) return { ...next, stage: "question", question };
		if (kind === "sales") {
			const sales = await work(matchSales(records, read, today), [0.75, 0.85]);
			const matched = { ...next, stage: "match", sales, skipped: sales.skipped };
			return sales.unknown.length > 0 ? matched : withSalesPreview(matched, [0.85, 1]);
		}
		const preview = await work(PREVIEWS[kind](records, read.rows, contextFor(answers)), [0.75, 1]);
		if (preview.question) return { ...next, stage: "question", question: preview.question };
		const skipped = [...read.skipped, ...preview.skipped].sort((a, b) => a.line - b.line);
		return { ...next, stage: "preview", preview, skipped };
	}

	/** Puts the step that `findNext` resolves to after the `earlier` ones. */
	async function advance(findNext, earlier = trail) {
		setIsReading(true);
		try {
			const next = await findNext();
			setTrail([START, ...earlier.slice(1), next]);
		} catch (error) {
			setTrail([{ ...START, problem: error.message }]);
		} finally {
			setIsReading(false);
		}
	}

	async function open(name, bytes) {
		const file = await openFile({ name, bytes }, (steps) => work(steps, [0, 0.25]));
		return interpret(file, {});
	}

	const [chooseFile] = useAction(async () => {
		const picked = await documents.pickSpreadsheet();
		if (!picked) return;
		await advance(async () => {
			checkFileSize(picked.size);
			return open(picked.name, await files.readBytes(picked.uri));
		}).finally(() => files.emptyCache("documents"));
	});

	const [save, isSaving] = useAction(async () => {
		// A row may name a product or an item that this phone has yet to send.
		await syncNow();
		await SAVES[step.kind](step.preview.rows, contextFor(step.answers));
		if (step.kind === "sales") useMatchStore.getState().remember(choices);
		await syncNow();
		setPasted("");
		setTrail([{ ...step, stage: "done" }]);
	});

	const readAgain = (more) => () => interpret(step.file, { ...step.answers, ...more });
	return {
		...step,
		hasAnswers: trail.length > 2 || step.stage === "match",
		isReading,
		progress,
		choices,
		isSaving,
		pasted,
		setPasted,
		chooseFile,
		readPasted: () =>
			advance(() => open(t("importing.paste.fileName"), new TextEncoder().encode(pasted))),
		save,
		answer: (more) => advance(readAgain(more)),
		/** As `answer`, but the result takes this step's place. */
		revise: (more) => advance(readAgain(more), trail.slice(0, -1)),
		choose: (names, choice) =>
			setChoices(new Map([...choices, ...names.map(({ key }) => [key, choice])])),
		finishMatching: () => advance(() => withSalesPreview(step)),
		chooseSheet: () => advance(() => interpret(step.file, {})),
		back: () => setTrail(trail.slice(0, -1)),
		startOver: () => setTrail([START]),
	};
}
