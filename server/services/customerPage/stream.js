/** Keeps one open page current, by server-sent events. */
import { finished } from "node:stream";

// A browser that has stopped reading would have this process keep all that it hasn't taken.
const MOST_UNSENT_BYTES = 64 * 1024;

/** `updateOf(view)` gives one line of text. With no `page`, the link has ended already. */
export async function streamPage(response, page, updateOf) {
	let lastUpdate;
	function send(event, data = "") {
		if (response.writableEnded) return;
		if (response.writableLength > MOST_UNSENT_BYTES) response.destroy();
		else response.write(`event: ${event}\ndata: ${data}\n\n`);
	}
	const watcher = {
		beat: () => send("beat"),
		end: () => response.end(),
		show(view) {
			if (!view) {
				send("gone");
				response.end();
			} else if (updateOf(view) !== lastUpdate) {
				lastUpdate = updateOf(view);
				send("update", lastUpdate);
			}
		},
	};
	// Neither gzip nor a proxy may hold an event back.
	response.set({
		"Content-Type": "text/event-stream",
		"Cache-Control": "no-store, no-transform",
		"X-Accel-Buffering": "no",
	});
	if (!page) return watcher.show(null);
	page.watchers.add(watcher);
	finished(response, () => page.watchers.delete(watcher));
	return page.view().then(watcher.show, watcher.end);
}
