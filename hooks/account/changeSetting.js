/** Saves a setting as soon as its switch or menu changes. */
import { send } from "../../src/stores/useSyncStore.js";
import { showFailure } from "../forms/useAction.js";

export const changeSetting = (name) => (value) =>
	send("business.update", { [name]: value }).catch(showFailure);
