/** Checks whatever is on the screen for accessibility. */
import axe from "axe-core";

const CONTROLS =
	"[role=button],[role=tab],[role=radio],[role=checkbox],[role=switch],[role=link],select";

/** Runs in the page. */
function findSmallTargets(selector) {
	// Paper draws a search field's magnifying glass as a button, which takes no tap.
	const glass = "[data-testid=search-bar-icon]:disabled";
	return [...document.querySelectorAll(selector)]
		.filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
		.filter((control) => !control.matches(glass))
		.filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
		.map((control) => `under 44 points: ${control.ariaLabel ?? control.textContent}`);
}

/** A line for each serious finding of axe's, and for each target that is too small for a thumb. */
export async function findFaults(page) {
	if (!(await page.evaluate(() => "axe" in globalThis))) await page.evaluate(axe.source);
	const { violations } = await page.evaluate(() =>
		globalThis.axe.run({ resultTypes: ["violations"] }),
	);
	const serious = violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) =>
			nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, "")}`),
		);
	return [...serious, ...(await page.evaluate(findSmallTargets, CONTROLS))];
}

/** Runs in the page. */
function findTextThatOverflows() {
	const slides = (element) =>
		element &&
		(/auto|scroll/.test(getComputedStyle(element).overflowX) || slides(element.parentElement));

	function isBroken(node, { 0: word, index }) {
		const range = new Range();
		range.setStart(node, index);
		range.setEnd(node, index + word.length);
		return range.getClientRects().length > 1;
	}

	function faultIn(node) {
		const box = node.parentElement;
		const { left, right } = box.getBoundingClientRect();
		if ((left < -1 || right > innerWidth + 1) && !slides(box)) return "off the screen";
		if (box.scrollWidth > box.clientWidth + 1) return "cut short";
		// An email address may be longer than any line.
		const words = node.data.includes("@") ? [] : [...node.data.matchAll(/[\p{L}\d.,]+/gu)];
		return words.some((word) => isBroken(node, word)) ? "broken inside a word" : null;
	}

	return [...document.querySelectorAll("#root *")]
		.filter((box) => box.checkVisibility() && !box.closest("[aria-hidden=true]"))
		.flatMap((box) => [...box.childNodes])
		.filter((node) => node instanceof Text && faultIn(node))
		.map((node) => `${faultIn(node)}: ${node.data}`);
}

/** A line for each text that is cut short, broken inside a word or off the side of the screen. */
export const findOverflow = (page) => page.evaluate(findTextThatOverflows);
