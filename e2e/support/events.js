/** Setting up and getting round events. */
import { addDays, businessDay } from "@awning/core/base/days.js";
import { answerPicker, button, goTo } from "./screens.js";

/** Resolves to a function from a count of days after today to that business day. */
export async function calendarOf(owner) {
	const today = businessDay(Date.now(), (await owner.records()).business);
	return (offset) => addDays(today, offset);
}

/** Saves an event whose first and last days are counted from today. */
export async function addEvent(owner, name, [first, last], rest) {
	const day = await calendarOf(owner);
	const id = name.replace(/\W/g, "").slice(0, 40);
	const { locationId } = owner;
	await owner.send("event.save", {
		id,
		name,
		locationId,
		startDate: day(first),
		endDate: day(last),
		...rest,
	});
}

export const openEvent = (page, name) => goTo(page, "More", "Events", new RegExp(`^${name}`));

/** Chooses a segment, whatever count is before its label. */
export const show = (page, label) =>
	page.getByRole("tab", { name: new RegExp(`^(\\d+ )?${label}$`) }).click();

export async function pickDay(page, label, day) {
	await button(page, new RegExp(`^${label}: `)).click();
	await answerPicker(page, day);
}

export const shiftChips = (page, name) =>
	page.getByRole("group", { name: `${name}'s shifts` }).getByRole("checkbox");
