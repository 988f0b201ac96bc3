/**
 * The pool as socket.io's adapter gets it. The adapter never gives back a `LISTEN` connection that
 * it has lost, so it gets connections of its own, which cost the pool nothing when they die.
 */
import pg from "pg";

export function createListeningPool(pool, onError) {
	let listener;
	let isClosed = false;
	return {
		query: (text, values) => pool.query(text, values),

		// The adapter tries again after any failure, even once closed, so then it gets no answer.
		connect: () =>
			new Promise((resolve, reject) => {
				if (isClosed) return;
				const client = new pg.Client({ ...pool.options, keepAlive: true }).on("error", onError);
				client.release = () => client.end();
				listener = client;
				client.connect().then(() => resolve(client), reject);
			}),

		async end() {
			isClosed = true;
			await listener?.end();
		},
	};
}
