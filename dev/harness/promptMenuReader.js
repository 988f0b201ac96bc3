/** The real menu reader at normal priority. At its usual one, busy tests would starve it past its time limit. */
import { constants } from "node:os";
import createMenuReader from "../../server/services/menuScan/index.js";

export const createPromptMenuReader = (options) =>
	createMenuReader({ priority: constants.priority.PRIORITY_NORMAL, ...options });
