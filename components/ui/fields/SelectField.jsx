/** One of a short list, in the platform's picker: a menu on Android, a wheel in a sheet on iOS. */
import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import Button from "../controls/Button.jsx";
import FieldButton from "./FieldButton.jsx";
import Sheet from "../overlays/Sheet.jsx";

// Options go to the picker by position, since it turns values into strings on some platforms.
const NONE = -1;

const itemsOf = (options) =>
	options.map(({ label }, index) => (
		<Picker.Item key={index} label={label} value={String(index)} />
	));

export default function SelectField({
	label,
	options,
	value,
	onChange,
	placeholder = t("ui.choose"),
	disabled,
	...field
}) {
	const styles = useStyles(createStyles);
	const [wheelAt, setWheelAt] = useState(null);
	const chosen = options.findIndex((option) => option.value === value);

	function choose(position) {
		setWheelAt(null);
		if (Number(position) !== NONE) onChange(options[position].value);
	}

	const menu = Platform.OS !== "ios" && !disabled && (
		<Picker
			aria-label={label}
			accessibilityLabel={label}
			mode="dropdown"
			selectedValue={String(chosen)}
			onValueChange={choose}
			style={styles.unseen}
		>
			{chosen === NONE ? <Picker.Item label={placeholder} value={String(NONE)} /> : null}
			{itemsOf(options)}
		</Picker>
	);

	return (
		<FieldButton
			{...field}
			label={label}
			text={options[chosen]?.label}
			placeholder={placeholder}
			disabled={disabled || options.length === 0}
			overlay={menu}
			onPress={() => setWheelAt(String(Math.max(chosen, 0)))}
		>
			{wheelAt === null ? null : (
				<Sheet
					title={label}
					onClose={() => setWheelAt(null)}
					footer={<Button label={t("common.done")} onPress={() => choose(wheelAt)} />}
				>
					<Picker
						accessibilityLabel={label}
						selectedValue={wheelAt}
						onValueChange={(position) => setWheelAt(position)}
						itemStyle={styles.wheelItem}
					>
						{itemsOf(options)}
					</Picker>
				</Sheet>
			)}
		</FieldButton>
	);
}

const createStyles = ({ colors, type }) =>
	StyleSheet.create({
		unseen: {
			position: "absolute",
			width: "100%",
			height: "100%",
			// TalkBack skips a view that is wholly transparent.
			opacity: Platform.OS === "android" ? 0.01 : 0,
			color: colors.text,
			backgroundColor: colors.card,
			fontSize: type.body.fontSize,
		},
		wheelItem: { color: colors.text, fontSize: type.title.fontSize },
	});
