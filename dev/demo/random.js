/** Chance that falls the same way on every run. */
const MODULUS = 2 ** 31 - 1;

export function createRandom(seed) {
	let state = seed;
	const next = () => (state = (state * 48_271) % MODULUS) / MODULUS;
	return {
		chance: (share) => next() < share,
		between: (least, most) => least + Math.floor(next() * (most - least + 1)),
		/** One of the keys of `{ [key]: weight }`. */
		weighted(weights) {
			let left = next() * Object.values(weights).reduce((a, b) => a + b);
			return Object.keys(weights).find((key) => (left -= weights[key]) < 0);
		},
	};
}
