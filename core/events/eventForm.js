/** An event as its editor holds it, and the commands that save it. */
import { z } from "zod";
import events, { checkRepeat } from "./commands/events.js";
import { TERMS } from "./marketCosts.js";
import { datesNamed } from "./markets.js";

/** What a market's dates usually share, besides its name. */
export const MARKET_TERMS = ["dailyGoal", ...TERMS];

const repeatFields = events["event.repeat"].schema.shape;

export const eventFormSchema = events["event.save"].schema.safeExtend({
	every: repeatFields.every,
	until: repeatFields.until,
	wholeMarket: z.boolean(),
});

/**
 * `[type, payload]` pairs for the form's parsed values. `opened` is the event as the form first
 * showed it, or null for a new one. A repeat that would be refused is refused before any is sent.
 */
export function commandsToSave(records, opened, { every, until, wholeMarket, ...event }) {
	const commands = [];
	const changed = ["name", ...MARKET_TERMS].filter((key) => event[key] !== (opened?.[key] ?? null));
	const hasOtherDates = opened && datesNamed(records, opened.name).length > 1;
	if (wholeMarket && hasOtherDates && changed.length > 0) {
		const changes = Object.fromEntries(changed.map((key) => [key, event[key]]));
		commands.push(["market.save", { eventId: event.id, ...changes }]);
	}
	commands.push(["event.save", event]);
	const repeat = opened?.repeat ?? { every: null, until: null };
	if (every !== repeat.every || until !== repeat.until) {
		checkRepeat({ ...event, repeat }, { every, until });
		commands.push(["event.repeat", { id: event.id, every, until }]);
	}
	return commands;
}
