/** The event editor's form, for a new event, a repeat of one, or an edit. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { COMMANDS } from "@awning/core/sync/commands.js";
import { repeatOf, withDates } from "@awning/core/events/events.js";
import { newId } from "../../services/device/ids.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useAction } from "../forms/useAction.js";
import { useToday } from "../account/useBusiness.js";
import { useFormat } from "../data/useFormat.js";
import { useLeaveGuard } from "../forms/useLeaveGuard.js";
import { useLocation } from "../account/useLocation.js";
import { useRecords } from "../data/useRecords.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";

const DATED_FIELDS = ["startDate", "endDate", "shifts"];

export function useEventForm({ eventId, repeatId }) {
	const navigation = useNavigation();
	const records = useRecords("event", "member", "location");
	const today = useToday();
	const format = useFormat();
	const { location, locations } = useLocation();

	const [first] = useState(() => {
		const repeated = records.get("event", repeatId);
		const blank = {
			name: "",
			locationId: location.id,
			startDate: today,
			endDate: today,
			shifts: [],
		};
		const event = records.get("event", eventId) ?? {
			...(repeated ? repeatOf(records, repeated, today) : blank),
			id: newId(),
		};
		return { ...event, dailyGoal: event.dailyGoal ? format.typed(event.dailyGoal) : "" };
	});
	const isNew = first.id !== eventId;

	const form = useSchemaForm(COMMANDS["event.save"].schema, first, save);
	const leave = useLeaveGuard(form.dirty);

	async function save(event) {
		await send("event.save", event);
		leave();
		if (isNew) navigation.navigate("Event", { eventId: event.id });
		else toast("Event saved");
	}

	const [remove] = useAction(async () => {
		const isSure = await confirm({
			title: `Delete ${first.name}?`,
			message: "Its shifts and saved plan go too. Sales and expenses stay.",
			action: "Delete",
			danger: true,
		});
		if (!isSure) return;
		await send("event.delete", { id: first.id });
		leave();
		toast("Event deleted");
	});

	function setDates(dates) {
		const moved = withDates(form.getValues(), dates);
		for (const name of DATED_FIELDS) form.setValue(name, moved[name], { shouldDirty: true });
		form.clearErrors(DATED_FIELDS);
	}

	const [locationId, startDate, endDate, shifts] = useWatch({
		control: form.control,
		name: ["locationId", ...DATED_FIELDS],
	});
	return {
		form,
		isNew,
		booking: { id: first.id, locationId, startDate, endDate, shifts },
		locations: [...new Set([...locations, records.get("location", first.locationId)])],
		setDates,
		remove,
	};
}
