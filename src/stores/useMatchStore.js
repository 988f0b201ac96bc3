/** The products that names in earlier sales files were matched to, offered again for the next. */
import { createAccountStore } from "./accountStore.js";

const MOST_KEPT = 500;

/** `matches` are `[name key, choice]` pairs, oldest first. */
export default createAccountStore("matches", (set) => ({
	matches: [],
	remember: (choices) => set({ matches: [...choices].slice(-MOST_KEPT) }),
}));
