/** Adds or edits an event: its name, place, dates, goal and shifts. */
import { scheduledStaff } from "@awning/core/events/events.js";
import { seatHolders } from "@awning/core/team/team.js";
import { useFeature, useMember } from "../../../hooks/account/useBusiness.js";
import { useEventForm } from "../../../hooks/events/useEventForm.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { useTitle } from "../../../hooks/navigation/useTitle.js";
import { now } from "../../../src/stores/useSyncStore.js";
import { recordOptions } from "../../../utils/options.js";
import ClashNotices from "../../events/ClashNotices.jsx";
import ShiftsField from "../../events/ShiftsField.jsx";
import LockedFeature from "../../notices/LockedFeature.jsx";
import {
	AddButton,
	Button,
	DateField,
	FormField,
	Row,
	Screen,
	SectionLabel,
	SelectField,
} from "../../ui/index.js";

function Shifts({ control, booking, onInvite }) {
	const records = useRecords("member");
	const owner = useMember();
	const staffAccounts = useFeature("staff");
	const scheduled = scheduledStaff(records, booking).map(({ member }) => member);
	const members = [...new Set([...seatHolders(records, "staff", now()), owner, ...scheduled])];
	if (members.length > 1 || scheduled.length > 0) {
		return (
			<FormField
				control={control}
				name="shifts"
				as={ShiftsField}
				members={members}
				event={booking}
			/>
		);
	}
	if (staffAccounts.allowed) return <AddButton label="Invite staff" onPress={onInvite} />;
	return (
		<LockedFeature
			feature="staff"
			title="Bring a helper"
			message="Give staff their shifts, and they can sell on those days."
		/>
	);
}

export default function EventEditorScreen({ navigation, route }) {
	const { form, isNew, booking, locations, setDates, remove } = useEventForm(route.params ?? {});
	const { control, formState } = form;
	const format = useFormat();

	useTitle(isNew ? "New event" : "Edit event");

	const dateField = (name) => ({
		value: booking[name],
		error: formState.errors[name]?.message,
		onChange: (day) => setDates({ [name]: day }),
	});
	return (
		<Screen footer={<Button label="Save event" busy={form.busy} onPress={form.submit} />}>
			<FormField
				control={control}
				name="name"
				label="Name"
				placeholder="Night market"
				autoCapitalize="words"
			/>
			<FormField
				control={control}
				name="locationId"
				as={SelectField}
				label="Location"
				options={recordOptions(locations)}
			/>
			<Row align="start" gap="md">
				<DateField grow label="Starts" {...dateField("startDate")} />
				<DateField grow label="Ends" min={booking.startDate} {...dateField("endDate")} />
			</Row>
			<FormField
				numeric
				control={control}
				name="dailyGoal"
				label="Daily goal"
				prefix={format.symbol}
				hint="Optional. Home shows it on the event's days."
			/>
			<ClashNotices event={{ ...booking, shifts: [] }} />
			<SectionLabel>Shifts</SectionLabel>
			<Shifts control={control} booking={booking} onInvite={() => navigation.navigate("Staff")} />
			{isNew ? null : (
				<Button variant="danger" icon="trash-outline" label="Delete event" onPress={remove} />
			)}
		</Screen>
	);
}
