/** Locks this phone to selling before it is handed over, and looks after its PIN. */
import { useState } from "react";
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
		toast("PIN removed");
	});
	const footer = hasPin ? (
		<Button icon="lock-closed" label="Lock now" onPress={lock} />
	) : (
		<Button icon="lock-closed" label="Choose a PIN and lock" onPress={choosePin} />
	);
	return (
		<Screen footer={footer}>
			<Text tone="secondary">
				Hand this phone to someone, and keep your figures to yourself. It needs no signal.
			</Text>
			<RowSection title="While it is locked">
				<ListRow
					icon="storefront-outline"
					tone="success"
					title="Selling stays open"
					subtitle="Sell, Queue and today's orders"
				/>
				<ListRow
					icon="keypad-outline"
					title="The rest needs your PIN"
					subtitle="Voids, refunds, costs, stock and settings"
				/>
				{hasStaff ? (
					<ListRow
						icon="people-outline"
						tone="info"
						title="Sellers tap their name"
						subtitle="Staff who are on here today get their own sales"
					/>
				) : null}
			</RowSection>
			{hasPin ? (
				<RowSection title="PIN">
					<ListRow icon="create-outline" title="Change the PIN" onPress={choosePin} />
					<ListRow
						danger
						icon="trash-outline"
						title="Remove the PIN"
						chevron={false}
						onPress={removePin}
					/>
				</RowSection>
			) : null}
			{isChoosing ? (
				<NewPinSheet
					onSet={hasPin ? () => toast("PIN changed") : lock}
					onClose={() => setChoosing(false)}
				/>
			) : null}
		</Screen>
	);
}
