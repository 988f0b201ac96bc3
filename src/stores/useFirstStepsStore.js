/** Whether the owner has put away Home's first steps on this phone. */
import { createAccountStore } from "./accountStore.js";

export default createAccountStore("firstSteps", (set) => ({
	isHidden: false,
	setHidden: (isHidden) => set({ isHidden }),
}));
