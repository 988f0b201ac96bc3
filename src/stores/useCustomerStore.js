/** Who has paid later or pre-ordered on this phone, as their orders soon leave its copy. */
import { createAccountStore } from "./accountStore.js";

const MOST_KEPT = 300;

/** `names` are latest first. */
export default createAccountStore("customers", (set) => ({
	names: [],
	remember: (name) =>
		set(({ names }) => ({ names: [...new Set([name, ...names])].slice(0, MOST_KEPT) })),
}));
