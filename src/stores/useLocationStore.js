/** The location that this phone was last switched to. */
import { createAccountStore } from "./accountStore.js";

export default createAccountStore("location", (set) => ({
	chosenId: null,
	choose: (chosenId) => set({ chosenId }),
}));
