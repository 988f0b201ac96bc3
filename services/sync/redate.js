/** Giving unsent commands their true time, once a clock is found to have been wrong. */
import { businessDay } from "@awning/core/base/days.js";

/** An expense or cash entry for the day on which it was made moves with it. */
function dated(command, createdAt, business) {
	const { payload } = command;
	const wasForToday = payload.day && payload.day === businessDay(command.createdAt, business);
	const moved = wasForToday ? { ...payload, day: businessDay(createdAt, business) } : payload;
	return { ...command, createdAt, payload: moved };
}

/** Moves those stamped `after` a moment `by` a span, within `earliest` and `latest`, in their order. */
export function redate(commands, { after, by, earliest, latest }, business) {
	let previous = earliest;
	return commands.map((command) => {
		const isWrong = command.createdAt > after;
		const moved = Math.max(Math.min(command.createdAt + by, latest), previous + 1);
		previous = isWrong ? moved : command.createdAt;
		return isWrong ? dated(command, moved, business) : command;
	});
}
