/** An earlier `{ date, time }` by the stall's clock, which is first `start`, or null for none. */
import { t } from "@awning/core/language/messages.js";
import { DateField, FieldFrame, Row, SwitchRow, TimeField } from "../ui/index.js";

export default function BackdateFields({
	label,
	hint,
	value,
	onChange,
	firstDay,
	latest,
	start = latest,
	error,
}) {
	return (
		<>
			<SwitchRow
				flush
				label={label}
				hint={hint}
				value={Boolean(value)}
				onChange={(isOn) => onChange(isOn ? start : null)}
			/>
			{value ? (
				<FieldFrame error={error}>
					<Row align="start">
						<DateField
							grow
							label={t("common.date")}
							min={firstDay ?? undefined}
							max={latest.date}
							value={value.date}
							onChange={(date) => onChange({ ...value, date })}
						/>
						<TimeField
							grow
							label={t("ui.time")}
							value={value.time}
							onChange={(time) => onChange({ ...value, time })}
						/>
					</Row>
				</FieldFrame>
			) : null}
		</>
	);
}
