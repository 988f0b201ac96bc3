/** An earlier `{ date, time }` for a sale, by the stall's clock, or null for now. */
import { DateField, FieldFrame, Row, SwitchRow, TimeField } from "../../ui/index.js";

export default function BackdateFields({ value, onChange, firstDay, latest, error }) {
	return (
		<>
			<SwitchRow
				flush
				label="Backdate this sale"
				hint="For a sale that was made earlier"
				value={Boolean(value)}
				onChange={(isOn) => onChange(isOn ? latest : null)}
			/>
			{value ? (
				<FieldFrame error={error}>
					<Row align="start">
						<DateField
							grow
							label="Date"
							min={firstDay ?? undefined}
							max={latest.date}
							value={value.date}
							onChange={(date) => onChange({ ...value, date })}
						/>
						<TimeField
							grow
							label="Time"
							value={value.time}
							onChange={(time) => onChange({ ...value, time })}
						/>
					</Row>
				</FieldFrame>
			) : null}
		</>
	);
}
