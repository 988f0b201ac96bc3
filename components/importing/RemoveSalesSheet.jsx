/** Takes a period's imported sales out of the current location's reports. */
import { useAction } from "../../hooks/forms/useAction.js";
import { useToday } from "../../hooks/account/useBusiness.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { usePeriod } from "../../hooks/data/usePeriod.js";
import importService from "../../services/importService.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { syncNow } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { formatDays, plural } from "../../utils/format.js";
import PeriodPicker from "../history/PeriodPicker.jsx";
import { Button, Sheet, Text } from "../ui/index.js";

export default function RemoveSalesSheet({ onClose }) {
	const { location } = useLocation();
	const period = usePeriod("all");
	const today = useToday();
	const [remove, busy] = useAction(async () => {
		const { from, to } = period;
		const agreed = await confirm({
			title: from ? "Remove these imported sales?" : "Remove all imported sales?",
			message: `${from ? formatDays(period, today) : "Every day"} at ${location.name}. You would need the file to bring them back.`,
			action: "Remove",
			danger: true,
		});
		if (!agreed) return;
		const days = await importService.removeSales({ locationId: location.id, from, to });
		await syncNow();
		if (days > 0) toast(`Imported sales removed from ${plural(days, "day")}`);
		else toast("Those days have no imported sales.", { tone: "info" });
		onClose();
	});
	return (
		<Sheet
			title="Remove imported sales"
			subtitle={location.name}
			onClose={onClose}
			footer={<Button variant="danger" label="Remove sales" busy={busy} onPress={remove} />}
		>
			<PeriodPicker wrap period={period} withAnyDay />
			<Text tone="secondary">Sales rung up in Awning stay, and so does your menu.</Text>
		</Sheet>
	);
}
