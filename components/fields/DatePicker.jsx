/** The phone's own date or time picker: a dialog on Android, an inline panel on iOS. */
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, View } from "react-native";
import { currentWords, t } from "@awning/core/language/messages.js";
import { useStyles } from "../../hooks/theme/useStyles.js";
import { useTheme } from "../../hooks/theme/useTheme.js";
import { uses24HourClock } from "../../services/device/locale.js";
import { toast } from "../../src/stores/useToastStore.js";
import { clampDate } from "../../utils/clampDate.js";
import Button from "../ui/controls/Button.jsx";

/** Mount it only while picking. It always ends with `onClose`; a choice then calls `onPick`. */
export default function DatePicker({ value, onPick, ...props }) {
	const { mode, maximumDate, onClose } = props;
	// Either picker throws if its minimum is after its maximum.
	const minimumDate = props.minimumDate && clampDate(props.minimumDate, undefined, maximumDate);
	const Picker = Platform.OS === "android" ? AndroidDialog : IosPanel;
	// Android's clock ignores the bounds.
	const bounded = (date) => clampDate(date, minimumDate, maximumDate);

	function choose(date) {
		onClose();
		onPick(bounded(date));
	}

	return (
		<Picker
			key={mode}
			{...props}
			minimumDate={minimumDate}
			value={bounded(value)}
			onChoose={choose}
		/>
	);
}

function AndroidDialog({ mode, value, minimumDate, maximumDate, onChoose, onClose }) {
	const choose = useEffectEvent((_event, date) => onChoose(date));
	const close = useEffectEvent(() => onClose());
	const dates = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

	// Opens once: opening again on a render would undo what has been tapped so far.
	useEffect(() => {
		DateTimePickerAndroid.open({
			mode,
			...dates(),
			is24Hour: uses24HourClock(),
			// Android's dialog takes no locale, so only its buttons follow Settings.
			positiveButton: { label: t("common.done") },
			negativeButton: { label: t("common.cancel") },
			onValueChange: choose,
			onDismiss: close,
			onError() {
				close();
				toast(t("ui.picker.failed"), { tone: "error" });
			},
		});
		return () => {
			// This fails when the app has no window, and then there is no dialog to close.
			DateTimePickerAndroid.dismiss(mode).catch(() => {});
		};
	}, [mode]);

	return null;
}

// Wheels for both modes: the calendar is wider than a sheet on a small phone.
function IosPanel({ mode, value, minimumDate, maximumDate, label, onChoose, onClose }) {
	const theme = useTheme();
	const styles = useStyles(createStyles);
	const [draft, setDraft] = useState(value);

	return (
		<View style={styles.panel}>
			<DateTimePicker
				accessibilityLabel={t("ui.picker.label", { label })}
				mode={mode}
				display="spinner"
				locale={currentWords().locale}
				value={draft}
				minimumDate={minimumDate}
				maximumDate={maximumDate}
				themeVariant={theme.dark ? "dark" : "light"}
				textColor={theme.colors.text}
				onValueChange={(_event, date) => setDraft(date)}
				style={styles.wheels}
			/>
			<View style={styles.actions}>
				<Button variant="secondary" label={t("common.cancel")} onPress={onClose} grow />
				<Button label={t("common.done")} onPress={() => onChoose(draft)} grow />
			</View>
		</View>
	);
}

const createStyles = ({ space }) => ({
	panel: { gap: space.sm },
	wheels: { alignSelf: "center" },
	actions: { flexDirection: "row", gap: space.sm },
});
