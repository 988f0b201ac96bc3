/** Adds or edits an event: its name, place, dates, repeat, goal, costs and shifts. */
import { scheduledStaff, soonestFirst } from "@awning/core/events/events.js";
import { t } from "@awning/core/language/messages.js";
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
	if (staffAccounts.allowed)
		return <AddButton label={t("events.editor.invite")} onPress={onInvite} />;
	return (
		<LockedFeature
			feature="staff"
			title={t("events.editor.helper")}
			message={t("events.editor.helperPitch")}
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
	return (
		<ChipGroup
			label={t("events.editor.markets")}
			options={options}
			value={chosen.id}
			onChange={pick}
		/>
	);
}

export default function EventEditorScreen({ navigation, route }) {
	const editor = useEventForm(route.params ?? {});
	const { form, opened, isNew, markets, termsFrom, booking } = editor;
	const { control, formState } = form;
	const today = useToday();

	useTitle(isNew ? t("screens.newEvent") : t("events.editor.edit"));

	const dateField = (name) => ({ value: booking[name], error: formState.errors[name]?.message });
	return (
		<Screen
			footer={<Button label={t("events.editor.save")} busy={form.busy} onPress={form.submit} />}
		>
			<FormField
				control={control}
				name="name"
				label={t("common.name")}
				placeholder={t("events.editor.nameExample")}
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
					label={t("common.location")}
					options={recordOptions(editor.locations)}
				/>
			) : null}
			<Row align="start" gap="md">
				<DateField
					grow
					label={t("events.editor.starts")}
					onChange={editor.setStart}
					{...dateField("startDate")}
				/>
				<DateField
					grow
					label={t("events.editor.ends")}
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
				label={t("events.editor.goal")}
				hint={t("events.editor.goalHint")}
			/>
			<CostFields control={control} event={termsFrom} />
			{editor.touchesMarket ? (
				<FormField
					flush
					control={control}
					name="wholeMarket"
					as={SwitchRow}
					label={t("events.editor.wholeMarket")}
					hint={t("events.editor.wholeMarketHint")}
				/>
			) : null}
			<SectionLabel>{t("events.shifts.title")}</SectionLabel>
			<Shifts control={control} booking={booking} onInvite={() => navigation.navigate("Staff")} />
			{isNew ? null : (
				<Button
					variant="danger"
					icon="trash-outline"
					label={opened.repeat ? t("events.editor.skip") : t("events.editor.delete")}
					onPress={editor.remove}
				/>
			)}
		</Screen>
	);
}
