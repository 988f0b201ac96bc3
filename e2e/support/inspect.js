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
