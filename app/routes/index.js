/**
 * Every screen that opens over the tabs: `{ name, title, component }`, and the `right` it needs.
 * A phone that is locked to selling asks for its PIN for all but those marked `whenLocked`.
 *
 * A screen's address is its name and then its `idParam`, which ends in `?` if it can be left out.
 * With a `kind`, the screen opens only once the phone holds the record of that kind and id.
 */
import { phrase, translated } from "@awning/core/language/messages.js";
import { can } from "@awning/core/team/rights.js";
import SyncScreen from "../../components/screens/sync/SyncScreen.jsx";
import LockScreen from "../../components/screens/team/LockScreen.jsx";
import day from "./day.js";
import events from "./events.js";
import importing from "./importing.js";
import insights from "./insights.js";
import menu from "./menu.js";
import orders from "./orders.js";
import stock from "./stock.js";
import supply from "./supply.js";
import team from "./team.js";

/** The routes of a table that a member's rights open. */
export const openTo = (member, table) => table.filter(({ right }) => !right || can(member, right));

export default translated([
	{ name: "Sync", title: phrase("screens.sync"), component: SyncScreen },
	{ name: "Lock", title: phrase("screens.lock"), component: LockScreen, right: "owner" },
	...orders,
	...menu,
	...stock,
	...supply,
	...events,
	...insights,
	...day,
	...importing,
	...team,
]);
