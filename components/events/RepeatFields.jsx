/** Whether an event comes round again, and until when. */
import { repeatsOpenTo } from "@awning/core/events/repeats.js";
import { DateField, FormField, SelectField } from "../ui/index.js";
import { describeRepeat } from "./marketWording.js";

/** `repeat` is the one that the event already has, if any. It stays on offer when this date moves. */
export default function RepeatFields({ form, booking, repeat, every, onEvery }) {
	const options = [...new Set([...repeatsOpenTo(booking), repeat?.every])]
		.filter(Boolean)
		.map((value) => ({
			value,
			label: describeRepeat(
				value === repeat?.every ? repeat : { every: value, from: booking.startDate },
			),
		}));
	if (options.length === 0 && !every) return null;
	const dropsDates = repeat && every !== repeat.every;
	return (
		<>
			<SelectField
				label="Repeats"
				options={[{ value: null, label: "Doesn't repeat" }, ...options]}
				value={every}
				onChange={onEvery}
				error={form.formState.errors.every?.message}
				hint={dropsDates ? "The dates after this one go, with their shifts and plans." : undefined}
			/>
			{every ? (
				<FormField
					control={form.control}
					name="until"
					as={DateField}
					label="Until"
					min={booking.startDate}
					hint="Each date gets these shifts and costs, and can be moved or skipped."
				/>
			) : null}
		</>
	);
}
