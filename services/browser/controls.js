/** Finds the controls that a keyboard can reach now: those of the topmost sheet, or else the screen's. */
const TAB_STOPS = ":is(a[href], button, input, select, textarea, [tabindex]):not([tabindex='-1'])";

export const CHOICES = "[role=checkbox], [role=radio], [role=switch], [role=tab]";
export const PRESSABLES = `[role=button], [role=link], ${CHOICES}`;

const isReachable = (control) =>
	!control.matches(":disabled, [aria-disabled=true]") &&
	!control.closest("[inert], [aria-hidden=true]") &&
	control.getClientRects().length > 0;

export const reachable = (selector) => [...document.querySelectorAll(selector)].filter(isReachable);

export const tabStops = () => reachable(TAB_STOPS);

/** For each arrow key, how far `to` lies beyond `from`, and how far to one side. */
export const ARROWS = {
	ArrowDown: (from, to) => ({ ahead: to.top - from.bottom, aside: to.left - from.left }),
	ArrowUp: (from, to) => ({ ahead: from.top - to.bottom, aside: to.left - from.left }),
	ArrowRight: (from, to) => ({ ahead: to.left - from.right, aside: to.top - from.top }),
	ArrowLeft: (from, to) => ({ ahead: from.left - to.right, aside: to.top - from.top }),
};

// Rows that touch can overlap by a fraction of a pixel.
const OVERLAP = 1;

/** The nearest control in an arrow key's direction, in the same part of the page. */
export function neighbourOf(control, arrow) {
	const part = control.closest("[role=dialog], [role=main], [role=navigation], body");
	const from = control.getBoundingClientRect();
	const distanceOf = ({ ahead, aside }) => ahead + Math.abs(aside) / 2;
	return reachable(PRESSABLES)
		.filter((other) => part.contains(other))
		.map((other) => ({ other, ...ARROWS[arrow](from, other.getBoundingClientRect()) }))
		.filter(({ ahead }) => ahead >= -OVERLAP)
		.sort((a, b) => distanceOf(a) - distanceOf(b))[0]?.other;
}
