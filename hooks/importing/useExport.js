/** Writes one of the exports and hands it to the share sheet. */
import { writeExport } from "@awning/core/importing/csv/exports.js";
import { t } from "@awning/core/language/messages.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useAction } from "../forms/useAction.js";
import { useToday } from "../account/useBusiness.js";
import { useProgress } from "./useProgress.js";
import { useRecords } from "../data/useRecords.js";
import { useServices } from "../data/useServices.js";

/** `share(list, period)` exports those records. The period, if there is one, names the file. */
export function useExport(name) {
	const { sharing } = useServices();
	const today = useToday();
	const records = useRecords("product", "item", "recipe", "level", "location", "member", "event");
	const [work, progress] = useProgress();
	const [share, busy] = useAction(async (list, period) => {
		const text = await work(writeExport(name, list, records, period));
		if (!text) {
			toast(period ? t("exporting.nothingInPeriod") : t("exporting.nothingYet"), {
				tone: "info",
			});
			return;
		}
		const dates = period?.from ? `${period.from}-to-${period.to}` : today;
		await sharing.shareFile({ name: `awning-${name}-${dates}.csv`, text, mimeType: "text/csv" });
	});
	return { share, busy, progress };
}
