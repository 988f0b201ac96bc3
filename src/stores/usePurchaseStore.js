/** The app store's `receipt` for a plan that is paid for, until the server has answered it. */
import { createAccountStore } from "./accountStore.js";

const usePurchaseStore = createAccountStore("purchase", () => ({ receipt: null }));

export default usePurchaseStore;
