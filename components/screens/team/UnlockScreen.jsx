/** What a locked phone shows in place of everything but selling. */
import { t } from "@awning/core/language/messages.js";
import { phoneLock } from "../../../src/stores/useLockStore.js";
import PinCheck from "../../team/lock/PinCheck.jsx";
import { IconTile, Screen, Stack, Text } from "../../ui/index.js";

export default function UnlockScreen() {
	return (
		<Screen centered gap="sm">
			<Stack align="center" gap="sm">
				<IconTile icon="lock-closed" />
				<Text role="heading" aria-level={2} variant="title" align="center">
					{t("team.lock.unlock")}
				</Text>
			</Stack>
			<PinCheck onRight={phoneLock.unlock} />
		</Screen>
	);
}
