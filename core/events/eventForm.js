/** An event as its editor holds it, and the commands that save it. */
import { z } from "zod";
import { asEdit } from "../records/edits.js";
import events, { checkRepeat } from "./commands/events.js";
import { movedTo } from "./events.js";
import { TERMS } from "./marketCosts.js";
import { datesNamed } from "./markets.js";

/** What a market's dates usually share. */
export const MARKET_FIELDS = ["name", "dailyGoal", ...TERMS];

const repeatFields = events["event.repeat"].schema.shape;

export const eventFormSchema = events["event.save"].schema.safeExtend({
	every: repeatFields.every,
	until: repeatFields.until,
	wholeMarket: z.boolean(),
});

const withoutChoices = ({ every, until, wholeMarket, ...event }) => event;

/** An edit of one date, after a change to its whole market if that was asked for. */
function editCommands(records, values, { event, opened }) {
	const details = withoutChoices(values);
	// Shifts that only moved along with the dates weren't edited.
	const { shifts } = movedTo(opened, details.startDate);
	const payload = asEdit(event, { ...withoutChoices(opened), shifts }, details);
	const { fields, after } = payload.edit;
	const shared = MARKET_FIELDS.filter((key) => fields.includes(key));
	if (!values.wholeMarket || shared.length === 0 || datesNamed(records, event.name).length < 2) {
		return [["event.save", payload]];
	}
	const changes = Object.fromEntries(shared.map((key) => [key, details[key]]));
	if (changes.hourlyPay) changes.hours = details.hours;
	return [
		["market.save", { eventId: event.id, after, ...changes }],
		["event.save", payload],
	];
}

/**
 * `[type, payload]` pairs for the form's parsed `values`. An edit also gives the `event`, and the
 * values that the form `opened` with. A repeat that would be refused is refused before any is sent.
 */
export function commandsToSave(records, values, { event, opened } = {}) {
	const commands = event
		? editCommands(records, values, { event, opened })
		: [["event.save", withoutChoices(values)]];
	const { id, every, until } = values;
	const repeat = event?.repeat ?? { every: null, until: null };
	if (every === repeat.every && until === repeat.until) return commands;
	checkRepeat({ ...values, repeat }, { every, until });
	return [...commands, ["event.repeat", { id, every, until }]];
}
