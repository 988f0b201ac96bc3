/** The event editor's form, for a new event, another date of a market, or an edit. */
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useWatch } from "react-hook-form";
import { addDays } from "@awning/core/base/days.js";
import { isSameName } from "@awning/core/base/fold.js";
import { commandsToSave, eventFormSchema, MARKET_FIELDS } from "@awning/core/events/eventForm.js";
import { movedTo, repeatOf } from "@awning/core/events/events.js";
import { datesNamed, listMarkets } from "@awning/core/events/markets.js";
import { t } from "@awning/core/language/messages.js";
import { newId } from "../../services/device/ids.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { formatDay } from "../../utils/format.js";
import { useToday } from "../account/useBusiness.js";
import { useLocation } from "../account/useLocation.js";
import { useFormat } from "../data/useFormat.js";
import { useRecords } from "../data/useRecords.js";
import { useAction } from "../forms/useAction.js";
import { useLeaveGuard } from "../forms/useLeaveGuard.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";

const DATED_FIELDS = ["startDate", "endDate", "shifts"];
const USUAL_REPEAT_DAYS = 26 * 7;

/** An event's goal and terms, as their fields first show them. */
const typedTerms = ({ dailyGoal, fee, commissionPercent, hourlyPay, hours }, format) => ({
	dailyGoal: dailyGoal ? format.typed(dailyGoal) : "",
	fee: fee ? format.typed(fee) : "",
	commissionPercent: commissionPercent ?? "",
	hourlyPay: hourlyPay ? format.typed(hourlyPay) : "",
	hours: hours ?? "",
});

const deletionOf = (event) =>
	event.repeat
		? {
				title: t("events.editor.skipQuestion", { day: formatDay(event.startDate) }),
				action: t("common.skip"),
				done: t("events.editor.skipped"),
			}
		: {
				title: t("events.editor.deleteQuestion", { name: event.name }),
				action: t("common.delete"),
				done: t("events.deleted"),
			};

export function useEventForm({ eventId, repeatId }) {
	const navigation = useNavigation();
	const records = useRecords("event", "member", "location");
	const today = useToday();
	const format = useFormat();
	const { location, locations } = useLocation();

	const [opened] = useState(() => {
		const repeated = records.get("event", repeatId);
		const blank = {
			name: "",
			locationId: location.id,
			startDate: today,
			endDate: today,
			shifts: [],
		};
		return (
			records.get("event", eventId) ?? {
				...(repeated ? repeatOf(records, repeated, today) : blank),
				id: newId(),
			}
		);
	});
	const isNew = opened.id !== eventId;
	const first = {
		...opened,
		...typedTerms(opened, format),
		every: opened.repeat?.every ?? null,
		until: opened.repeat?.until ?? null,
		wholeMarket: opened.endDate >= today,
	};

	const form = useSchemaForm(eventFormSchema, first, save);
	const leave = useLeaveGuard(form.dirty);
	const [name, locationId, every, startDate, endDate, shifts] = useWatch({
		control: form.control,
		name: ["name", "locationId", "every", ...DATED_FIELDS],
	});

	// A new date of a known market takes the market's terms, apart from any that were typed.
	const markets = isNew ? listMarkets(records, today) : [];
	const termsFrom = markets.find((market) => isSameName(market.name, name))?.current ?? opened;
	const takeTerms = useEffectEvent(() => {
		for (const [term, typed] of Object.entries(typedTerms(termsFrom, format))) {
			if (!form.getFieldState(term).isTouched) form.setValue(term, typed);
		}
	});
	useEffect(() => takeTerms(), [termsFrom.id]);

	async function save(values, firstValues) {
		const editing = isNew ? {} : { event: opened, opened: firstValues };
		for (const command of commandsToSave(records, values, editing)) {
			await send(...command);
		}
		leave();
		if (isNew) navigation.navigate("Event", { eventId: values.id });
		else toast(t("events.saved"));
	}

	const [remove] = useAction(async () => {
		const { done, ...question } = deletionOf(opened);
		const message = t("events.editor.deleteHint");
		if (!(await confirm({ ...question, message, danger: true }))) return;
		await send("event.delete", { id: opened.id });
		leave();
		toast(done);
	});

	function setFields(values) {
		for (const [key, value] of Object.entries(values)) {
			form.setValue(key, value, { shouldDirty: true });
		}
		form.clearErrors(Object.keys(values));
	}

	async function setEnd(day) {
		const kept = shifts.filter(({ date }) => date <= day);
		const isAgreed =
			kept.length === shifts.length ||
			(await confirm({
				title: t("events.editor.removeShifts", { count: shifts.length - kept.length }),
				message: t("events.editor.removeShiftsHint", { day: formatDay(day) }),
				action: t("common.remove"),
				danger: true,
			}));
		if (isAgreed) setFields({ endDate: day, shifts: kept });
	}

	const { dirtyFields } = form.formState;
	const hasOtherDates = !isNew && datesNamed(records, opened.name).length > 1;
	return {
		form,
		opened,
		isNew,
		markets,
		termsFrom,
		every,
		booking: { id: opened.id, locationId, startDate, endDate, shifts },
		locations: [...new Set([...locations, records.get("location", opened.locationId)])],
		touchesMarket: hasOtherDates && MARKET_FIELDS.some((key) => dirtyFields[key]),
		pickMarket: (market) => setFields({ name: market.name, locationId: market.current.locationId }),
		setStart: (day) => setFields(movedTo({ startDate, endDate, shifts }, day)),
		setEnd,
		setEvery: (next) =>
			setFields({
				every: next,
				until: next && (form.getValues("until") ?? addDays(startDate, USUAL_REPEAT_DAYS)),
			}),
		remove,
	};
}
