/** The location that this phone is at, and the day on which someone last chose it. */
import { createAccountStore } from "./accountStore.js";

export default createAccountStore("location", (set) => ({
	chosenId: null,
	chosenOn: null,
	choose: (chosenId, chosenOn = null) => set({ chosenId, chosenOn }),
}));
