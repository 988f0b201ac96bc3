/** The time of the latest news of a restore that the owner has seen on this phone. */
import { createAccountStore } from "./accountStore.js";

export default createAccountStore("restore", () => ({ seenAt: 0 }));
