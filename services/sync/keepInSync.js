/** Decides when a client syncs: on each command, on a nudge, on a slow timer, and with backoff. */
import { io } from "socket.io-client";

const IDLE_DELAY = 60_000;
const FIRST_RETRY = 1000;
const LAST_RETRY = 30_000;

// socket.io would take a folder in the address, as in example.com/awning, for a namespace.
function openSocket(baseUrl, token) {
	const { origin, pathname: path } = new URL(`${baseUrl}/socket.io`);
	return io(origin, { path, transports: ["websocket"], auth: { token }, forceNew: true });
}

/** Returns `wake`, for when the app or the connection comes back, and `stop`. */
export function keepInSync(client, { baseUrl, token }) {
	const socket = openSocket(baseUrl, token);
	let timer = null;
	let failures = 0;
	let isStopped = false;
	let attempt = null;

	async function sync() {
		if (isStopped) return;
		const started = client.sync();
		if (started === attempt) return;
		attempt = started;
		const answersBefore = client.answerCount();
		failures = await started.then(
			() => 0,
			// A weak signal that let part of it through is worth another try soon.
			() => (client.answerCount() > answersBefore ? 1 : failures + 1),
		);
		clearTimeout(timer);
		if (isStopped) return;
		// socket.io gives up for good when the server turns it away, as it does without its database.
		if (failures === 0 && !socket.active) socket.connect();
		timer = setTimeout(
			sync,
			failures ? Math.min(FIRST_RETRY * 2 ** (failures - 1), LAST_RETRY) : IDLE_DELAY,
		);
	}

	// While syncs are failing, a new command waits for the retry instead of slowing the next tap.
	const unsubscribe = client.state.subscribe(({ pending }, before) => {
		if (pending.length > before.pending.length && failures === 0) sync();
	});
	socket.on("connect", sync).on("changed", sync);
	sync();

	return {
		wake() {
			if (!socket.connected) socket.disconnect().connect();
			sync();
		},
		stop() {
			isStopped = true;
			clearTimeout(timer);
			unsubscribe();
			socket.disconnect();
		},
	};
}
