/** Returns a function that runs tasks one at a time, in the order given. */
export function createQueue() {
	let last = Promise.resolve();
	return (task) => {
		const result = last.then(task);
		last = result.catch(() => {});
		return result;
	};
}
