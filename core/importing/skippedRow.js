/** A row that a preview leaves out. The server refuses with its `phrase`, for each phone to word. */
import { say } from "../language/messages.js";

export const skippedRow = ({ line }, why) => ({ line, reason: say(why), phrase: why });
