/** The browser's own date or time field. Its value changes at every key, so it waits for Done. */
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useRef } from "react";
import { t } from "@awning/core/language/messages.js";
import { KEY_ROLE } from "../../constants/keyRoles.js";
import { useTheme } from "../../hooks/theme/useTheme.js";
import { clampDate } from "../../utils/clampDate.js";
import { Button, Sheet } from "../ui/index.js";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };
// Left open, the field would take a year of two digits, or six.
const FIRST_DATE = new Date(2000, 0, 1);
const LAST_DATE = new Date(2099, 11, 31);

export default function DatePicker({
	mode,
	value,
	minimumDate,
	maximumDate,
	label,
	onPick,
	onClose,
}) {
	const theme = useTheme();
	const input = useRef(null);
	const shown = { date: format(value, PATTERNS.date), time: format(value, PATTERNS.time) };
	const bound = (date) => (date && mode === "date" ? format(date, PATTERNS.date) : undefined);

	function pick() {
		if (!input.current.reportValidity()) return;
		const { date, time } = { ...shown, [mode]: input.current.value };
		const picked = parse(`${date} ${time}`, `${PATTERNS.date} ${PATTERNS.time}`, value);
		onClose();
		onPick(clampDate(picked, minimumDate, maximumDate));
	}

	return (
		<Sheet
			title={label}
			footer={<Button label={t("common.done")} onPress={pick} />}
			onClose={onClose}
		>
			<input
				ref={input}
				type={mode}
				aria-label={label}
				data-key-role={KEY_ROLE.field.keyRole}
				autoFocus
				required
				defaultValue={shown[mode]}
				min={bound(minimumDate ?? FIRST_DATE)}
				max={bound(maximumDate ?? LAST_DATE)}
				style={inputStyle(theme)}
			/>
		</Sheet>
	);
}

const inputStyle = ({ colors, radius, size, space, textScale }) => ({
	minHeight: size.control,
	paddingInline: space.md,
	borderWidth: 1,
	borderStyle: "solid",
	borderColor: colors.outline,
	borderRadius: radius.md,
	outlineColor: colors.accent,
	background: colors.card,
	color: colors.text,
	fontFamily: "system-ui",
	fontSize: 17 * textScale,
});
