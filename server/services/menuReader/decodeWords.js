/** Turns the recogniser's odds for each step along a line into words and their places. */

// The model seldom ranks a space first, so small odds are enough to part two words.
const SPACE_ODDS = 0.02;
const SPACE_ODDS_INSIDE_A_NUMBER = 0.02;

function likeliest(odds) {
	let best = 0;
	for (let index = 1; index < odds.length; index++) if (odds[index] > odds[best]) best = index;
	return best;
}

/** `alphabet` starts with the blank and ends with the space. `from` and `to` run from 0 to 1. */
export function decodeWords({ data, dims: [, steps, classes] }, alphabet) {
	if (classes !== alphabet.length) {
		throw new Error(
			`The model knows ${classes - 2} letters, and its dictionary lists ${alphabet.length - 2}.`,
		);
	}
	const words = [];
	let previous = 0;
	let spaceOdds = 1;
	for (let step = 0; step < steps; step++) {
		const odds = data.subarray(step * classes, (step + 1) * classes);
		const best = likeliest(odds);
		const letter = best === previous ? "" : alphabet[best].trim();
		previous = best;
		if (!letter) {
			spaceOdds = Math.max(spaceOdds, odds[classes - 1]);
			continue;
		}
		const inNumber = /\d[.,]?\d$|\d[.,]$/.test(words.at(-1)?.text + letter);
		if (spaceOdds > (inNumber ? SPACE_ODDS_INSIDE_A_NUMBER : SPACE_ODDS)) {
			words.push({ text: "", from: Math.max(0, step - 1) / steps, confidence: 0 });
		}
		const word = words.at(-1);
		word.text += letter;
		word.to = Math.min(steps, step + 2) / steps;
		word.confidence += (odds[best] - word.confidence) / word.text.length;
		spaceOdds = 0;
	}
	return words;
}
