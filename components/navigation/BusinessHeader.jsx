/** The tabs' header: the business's name, the location switcher, the lock and the pending badge. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { SIZE, SPACE } from "../../constants/scales.js";
import { useBusiness } from "../../hooks/account/useBusiness.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { useSyncStatus } from "../../hooks/data/useSyncStatus.js";
import UnprintedButton from "../documents/UnprintedButton.jsx";
import { useAction } from "../../hooks/forms/useAction.js";
import useLockStore, { phoneLock, requirePin } from "../../src/stores/useLockStore.js";
import LocationSwitcher from "./LocationSwitcher.jsx";
import { Icon, IconButton, Pill, Row, Text, Touchable } from "../ui/index.js";
import HeaderBar from "./HeaderBar.jsx";

function PendingBadge() {
	const navigation = useNavigation();
	const status = useSyncStatus();
	return (
		<Touchable
			label={t("ui.header.sync", { status: status.label })}
			onPress={() => navigation.navigate("Sync")}
			style={styles.part}
		>
			<Pill {...status} />
		</Touchable>
	);
}

function LockButton() {
	const canLock = useLockStore(({ hasPin, isLocked }) => hasPin && !isLocked);
	const [lock] = useAction(phoneLock.lock);
	return canLock ? (
		<IconButton icon="lock-open-outline" label={t("screens.lock")} onPress={lock} />
	) : null;
}

export default function BusinessHeader() {
	const business = useBusiness();
	const { location, locations } = useLocation();
	const [isSwitching, setSwitching] = useState(false);
	const [startSwitching] = useAction(async () => {
		await requirePin(t("team.workplace.switch"));
		setSwitching(true);
	});
	const stopSwitching = () => setSwitching(false);
	const canSwitch = locations.length > 1;
	const names = (
		<>
			<Text variant="brand" lines={1}>
				{business.name}
			</Text>
			{location ? (
				<Row gap="xs">
					<Text variant="label" tone={canSwitch ? "accent" : "secondary"} lines={1}>
						{location.name}
					</Text>
					{canSwitch ? <Icon name="chevron-down" size={14} tone="accent" /> : null}
				</Row>
			) : null}
		</>
	);
	return (
		<HeaderBar>
			{canSwitch ? (
				<Touchable
					label={t("ui.header.switchLocation", {
						business: business.name,
						location: location.name,
					})}
					onPress={startSwitching}
					style={[styles.part, styles.names]}
				>
					{names}
				</Touchable>
			) : (
				<View style={[styles.part, styles.names]}>{names}</View>
			)}
			<UnprintedButton />
			<LockButton />
			<PendingBadge />
			{isSwitching ? <LocationSwitcher onChosen={stopSwitching} onClose={stopSwitching} /> : null}
		</HeaderBar>
	);
}

const styles = StyleSheet.create({
	part: { minHeight: SIZE.selling, justifyContent: "center", paddingHorizontal: SPACE.md },
	names: { flex: 1, paddingRight: 0, paddingVertical: SPACE.xs },
});
