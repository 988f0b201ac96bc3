/** Locks this phone to selling before it is handed over, and looks after its PIN. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useFeature } from "../../../hooks/account/useBusiness.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import useLockStore, { phoneLock } from "../../../src/stores/useLockStore.js";
import NewPinSheet from "../../team/lock/NewPinSheet.jsx";
import { Button, ListRow, RowSection, Screen, Text, toast } from "../../ui/index.js";

export default function LockScreen({ navigation }) {
	const hasPin = useLockStore((state) => state.hasPin);
	const hasStaff = useFeature("staff").allowed;
	const [isChoosing, setChoosing] = useState(false);
	const choosePin = () => setChoosing(true);
	const [lock] = useAction(() => {
		navigation.popTo("Tabs", { screen: "Sell" });
		return phoneLock.lock();
	});
	const [removePin] = useAction(async () => {
		await phoneLock.forgetPin();
		toast(t("team.lock.pinRemoved"));
	});
	const footer = hasPin ? (
		<Button icon="lock-closed" label={t("team.lock.now")} onPress={lock} />
	) : (
		<Button icon="lock-closed" label={t("team.lock.chooseAndLock")} onPress={choosePin} />
	);
	return (
		<Screen footer={footer}>
			<Text tone="secondary">{t("team.lock.intro")}</Text>
			<RowSection title={t("team.lock.whileLocked")}>
				<ListRow
					icon="storefront-outline"
					tone="success"
					title={t("team.lock.sellingOpen")}
					subtitle={t("team.lock.sellingOpenHint")}
				/>
				<ListRow
					icon="keypad-outline"
					title={t("team.lock.restNeedsPin")}
					subtitle={t("team.lock.restNeedsPinHint")}
				/>
				{hasStaff ? (
					<ListRow
						icon="people-outline"
						tone="info"
						title={t("team.lock.sellers")}
						subtitle={t("team.lock.sellersHint")}
					/>
				) : null}
			</RowSection>
			{hasPin ? (
				<RowSection title={t("team.lock.pin")}>
					<ListRow icon="create-outline" title={t("team.lock.changePin")} onPress={choosePin} />
					<ListRow
						danger
						icon="trash-outline"
						title={t("team.lock.removePin")}
						chevron={false}
						onPress={removePin}
					/>
				</RowSection>
			) : null}
			{isChoosing ? (
				<NewPinSheet
					onSet={hasPin ? () => toast(t("team.lock.pinChanged")) : lock}
					onClose={() => setChoosing(false)}
				/>
			) : null}
		</Screen>
	);
}
