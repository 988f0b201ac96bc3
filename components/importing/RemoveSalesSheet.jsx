/** Takes a period's imported sales out of the current location's reports. */
import { t } from "@awning/core/language/messages.js";
import { useAction } from "../../hooks/forms/useAction.js";
import { useToday } from "../../hooks/account/useBusiness.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { usePeriod } from "../../hooks/data/usePeriod.js";
import importService from "../../services/importService.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { syncNow } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { formatDays } from "../../utils/format.js";
import PeriodPicker from "../history/PeriodPicker.jsx";
import { Button, Sheet, Text } from "../ui/index.js";

export default function RemoveSalesSheet({ onClose }) {
	const { location } = useLocation();
	const period = usePeriod("all");
	const today = useToday();
	const [remove, busy] = useAction(async () => {
		const { from, to } = period;
		const agreed = await confirm({
			title: from ? t("importing.remove.confirmSome") : t("importing.remove.confirmAll"),
			message: t("importing.remove.warning", {
				days: from ? formatDays(period, today) : t("importing.remove.everyDay"),
				location: location.name,
			}),
			action: t("common.remove"),
			danger: true,
		});
		if (!agreed) return;
		const days = await importService.removeSales({ locationId: location.id, from, to });
		await syncNow();
		if (days > 0) toast(t("importing.remove.done", { count: days }));
		else toast(t("importing.remove.none"), { tone: "info" });
		onClose();
	});
	return (
		<Sheet
			title={t("importing.remove.title")}
			subtitle={location.name}
			onClose={onClose}
			footer={
				<Button
					variant="danger"
					label={t("importing.remove.action")}
					busy={busy}
					onPress={remove}
				/>
			}
		>
			<PeriodPicker wrap period={period} withAnyDay />
			<Text tone="secondary">{t("importing.remove.hint")}</Text>
		</Sheet>
	);
}
