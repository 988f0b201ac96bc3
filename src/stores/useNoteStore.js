/** The notes that this phone last put on lines, offered again for the next. */
import { withRecentNote } from "@awning/core/sales/lineNotes.js";
import { createAccountStore } from "./accountStore.js";

export default createAccountStore("lineNotes", (set) => ({
	notes: [],
	remember: (note) => set(({ notes }) => ({ notes: withRecentNote(notes, note) })),
}));
