/** Whether this phone chimes for the queue. Switching it on plays the chime. */
import { t } from "@awning/core/language/messages.js";
import { useChime } from "../../../hooks/sales/useChime.js";
import useChimeStore from "../../../src/stores/useChimeStore.js";
import { SwitchRow } from "../../ui/index.js";

export default function ChimeSwitch() {
	const { isOn, setOn } = useChimeStore();
	const chime = useChime();
	function change(isWanted) {
		setOn(isWanted);
		if (isWanted) chime();
	}
	return (
		<SwitchRow
			icon="notifications-outline"
			label={t("queue.chime")}
			hint={t("queue.chimeHint")}
			value={isOn}
			onChange={change}
		/>
	);
}
