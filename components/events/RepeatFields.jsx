/** Whether an event comes round again, and until when. */
import { repeatsOpenTo } from "@awning/core/events/repeats.js";
import { t } from "@awning/core/language/messages.js";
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
				label={t("markets.repeat.label")}
				options={[{ value: null, label: t("markets.repeat.never") }, ...options]}
				value={every}
				onChange={onEvery}
				error={form.formState.errors.every?.message}
				hint={dropsDates ? t("markets.repeat.dropsDates") : undefined}
			/>
			{every ? (
				<FormField
					control={form.control}
					name="until"
					as={DateField}
					label={t("markets.repeat.until")}
					min={booking.startDate}
					hint={t("markets.repeat.untilHint")}
				/>
			) : null}
		</>
	);
}
