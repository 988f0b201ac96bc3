/** Sends jobs to a printer one at a time, and each only once. One that fails waits for a person. */
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { createQueue } from "./queue.js";

const MOST_JOBS = 50;
const interrupted = () => new Refusal("printer", phrase("device.printer.interrupted")).toReply();

/** Jobs as they are stored. After a restart, nobody knows if one that was under way came out. */
export const asInterrupted = (jobs) =>
	jobs.map((job) => ({ ...job, failure: job.failure ?? interrupted() }));

/** `store` is zustand's and holds `jobs`, each with an `id`, and a `failure` once `send` has thrown. */
export function createPrintQueue(store, { send, onFailure }) {
	const inTurn = createQueue();
	const change = (edit) => store.setState(({ jobs }) => ({ jobs: edit(jobs) }));
	const isListed = (job) => store.getState().jobs.includes(job);

	async function run(job) {
		// The screen draws first.
		await new Promise((resolve) => setTimeout(resolve));
		if (!isListed(job)) return;
		try {
			await send(job);
			change((jobs) => jobs.filter((other) => other !== job));
		} catch (error) {
			const failure = error instanceof Refusal ? error.toReply() : { message: error.message };
			change((jobs) => jobs.map((other) => (other === job ? { ...job, failure } : other)));
			onFailure(job, error.message);
		}
	}

	return {
		/** Takes the place of a failed job with its id, and does nothing while that one is under way. */
		async add({ failure, ...job }) {
			if (store.getState().jobs.some((other) => other.id === job.id && !other.failure)) return;
			change((jobs) => [...jobs.filter(({ id }) => id !== job.id), job].slice(-MOST_JOBS));
			await inTurn(() => run(job));
		},
		dismissFailed: () => change((jobs) => jobs.filter((job) => !job.failure)),
	};
}
