/** What each stage says when it holds no order. */
import { phrase, translated } from "@awning/core/language/messages.js";

export const EMPTY_STAGES = translated({
	queued: phrase("queue.empty.queued"),
	preparing: phrase("queue.empty.preparing"),
	ready: phrase("queue.empty.ready"),
	claimed: phrase("queue.empty.claimed"),
});
