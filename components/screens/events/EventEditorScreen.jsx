/** Adds or edits an event: its name, place, dates, repeat, goal, costs and shifts. */
import { scheduledStaff, soonestFirst } from "@awning/core/events/events.js";
import { seatHolders } from "@awning/core/team/team.js";
import { useFeature, useMember, useToday } from "../../../hooks/account/useBusiness.js";
import { useEventForm } from "../../../hooks/events/useEventForm.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { useTitle } from "../../../hooks/navigation/useTitle.js";
import { now } from "../../../src/stores/useSyncStore.js";
import { recordOptions } from "../../../utils/options.js";
import ClashNotices from "../../events/ClashNotices.jsx";
import CostFields from "../../events/CostFields.jsx";
import RepeatFields from "../../events/RepeatFields.jsx";
import ShiftsField from "../../events/ShiftsField.jsx";
import LockedFeature from "../../notices/LockedFeature.jsx";
import MoneyField from "../../fields/MoneyField.jsx";
import {
	AddButton,
	Button,
	ChipGroup,
	DateField,
	FormField,
	Row,
	Screen,
	SectionLabel,
	SelectField,
	SwitchRow,
} from "../../ui/index.js";

const MOST_MARKETS = 8;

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

/** The markets that were last or are next on, to add a date to with one tap. */
function MarketChips({ markets, chosen, onPick }) {
	const options = [...markets]
		.sort((a, b) => soonestFirst(b.current, a.current))
		.slice(0, MOST_MARKETS)
		.map((market) => ({ value: market.current.id, label: market.name }));
	const pick = (id) => onPick(markets.find(({ current }) => current.id === id));
	return <ChipGroup label="Your markets" options={options} value={chosen.id} onChange={pick} />;
}

export default function EventEditorScreen({ navigation, route }) {
	const editor = useEventForm(route.params ?? {});
	const { form, opened, isNew, markets, termsFrom, booking } = editor;
	const { control, formState } = form;
	const today = useToday();

	useTitle(isNew ? "New event" : "Edit event");

	const dateField = (name) => ({ value: booking[name], error: formState.errors[name]?.message });
	return (
		<Screen footer={<Button label="Save event" busy={form.busy} onPress={form.submit} />}>
			<FormField
				control={control}
				name="name"
				label="Name"
				placeholder="Night market"
				autoCapitalize="words"
			/>
			{markets.length > 0 ? (
				<MarketChips markets={markets} chosen={termsFrom} onPick={editor.pickMarket} />
			) : null}
			{editor.locations.length > 1 ? (
				<FormField
					control={control}
					name="locationId"
					as={SelectField}
					label="Location"
					options={recordOptions(editor.locations)}
				/>
			) : null}
			<Row align="start" gap="md">
				<DateField grow label="Starts" onChange={editor.setStart} {...dateField("startDate")} />
				<DateField
					grow
					label="Ends"
					min={booking.startDate}
					onChange={editor.setEnd}
					{...dateField("endDate")}
				/>
			</Row>
			<ClashNotices event={{ ...booking, shifts: [] }} />
			{isNew || opened.endDate >= today ? (
				<RepeatFields
					form={form}
					booking={booking}
					repeat={opened.repeat}
					every={editor.every}
					onEvery={editor.setEvery}
				/>
			) : null}
			<FormField
				as={MoneyField}
				control={control}
				name="dailyGoal"
				label="Daily goal"
				hint="Optional. Home shows it on the event's days."
			/>
			<CostFields control={control} event={termsFrom} />
			{editor.touchesMarket ? (
				<FormField
					flush
					control={control}
					name="wholeMarket"
					as={SwitchRow}
					label="Change the whole market"
					hint="The name goes to every date, and the goal and costs to this one and those after it."
				/>
			) : null}
			<SectionLabel>Shifts</SectionLabel>
			<Shifts control={control} booking={booking} onInvite={() => navigation.navigate("Staff")} />
			{isNew ? null : (
				<Button
					variant="danger"
					icon="trash-outline"
					label={opened.repeat ? "Skip this date" : "Delete event"}
					onPress={editor.remove}
				/>
			)}
		</Screen>
	);
}
