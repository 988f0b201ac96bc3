/** A laptop's keyboard: what React Native's parts don't do with it by themselves. */
import { KEY_ROLE } from "../../constants/keyRoles.js";
import { RADIUS } from "../../constants/scales.js";
import { ARROWS, CHOICES, neighbourOf, PRESSABLES, reachable, tabStops } from "./controls.js";

const marked = ({ keyRole }) => `[data-key-role=${keyRole}]`;

const FIELD = marked(KEY_ROLE.field);
const STEPPER = marked(KEY_ROLE.stepper);
const FOOTER = marked(KEY_ROLE.footer);
const SUBMIT = `:is(${marked(KEY_ROLE.submits)}, ${FOOTER} ${marked(KEY_ROLE.primary)}) [role=button]`;
const SEARCH = "[role=searchbox]";
const SHEET = "[role=dialog]";
const NUMBER_IN_SHEET = `${SHEET} :is([inputmode=decimal], [inputmode=numeric])`;
const TAKES_TYPING = ":is(input, textarea, select)";

/** On a touch screen, the Enter key only puts the keyboard away. */
const isAttached = () => matchMedia("(pointer: fine)").matches;

// Each of these returns the control that it acted on, if any, and the key then does nothing else.

function press(control) {
	control?.click();
	return control;
}

function focus(control) {
	control?.focus();
	return control;
}

const submitButton = () => reachable(SUBMIT).at(-1);

function onEnter({ target, ctrlKey, metaKey, repeat }) {
	// A key that is held down must not go on to press whatever it opened.
	if (repeat) return target.matches("textarea") ? undefined : target;
	if (ctrlKey || metaKey || target.matches(`${FIELD}, ${SHEET}, ${FOOTER} ${STEPPER}`))
		return press(submitButton()) ?? target;
	if (!target.matches(STEPPER)) return undefined;
	const steppers = reachable(STEPPER);
	return focus(steppers[steppers.indexOf(target) + 1] ?? submitButton());
}

function onTab({ target, shiftKey }) {
	if (!target.closest(SHEET)) return undefined;
	const stops = shiftKey ? tabStops().reverse() : tabStops();
	return target === stops.at(-1) || target.matches(SHEET) ? focus(stops[0]) : undefined;
}

function onArrow({ target, key }) {
	if (target.matches(SHEET)) return focus(reachable(CHOICES)[0]);
	const moves = target.matches(PRESSABLES) || (key === "ArrowDown" && target.matches(SEARCH));
	return moves ? focus(neighbourOf(target, key)) : undefined;
}

/** Focus moves before the character is written, so the field gets it. */
function sendTypingToField(key) {
	if (!/^[\p{L}\p{N}]$/u.test(key)) return;
	const numberFields = /\d/.test(key) ? reachable(NUMBER_IN_SHEET) : [];
	focus(numberFields[0] ?? reachable(SEARCH)[0]);
}

function actOn(event) {
	const { target, key } = event;
	if (key === "Enter") return onEnter(event);
	if (event.ctrlKey || event.metaKey || event.altKey) return undefined;
	if (key === "Tab") return onTab(event);
	if (key in ARROWS) return onArrow(event);
	if (target.matches(TAKES_TYPING)) return undefined;
	if (key === " ") return target.matches(CHOICES) ? press(target) : undefined;
	const [bound] = reachable(`[data-pressed-by="${CSS.escape(key)}"]`);
	if (!bound) sendTypingToField(key);
	return press(bound);
}

function onKeyDown(event) {
	if (event.isComposing || !isAttached() || !actOn(event)) return;
	event.preventDefault();
	event.stopPropagation();
}

/**
 * The ring is inside a control, since cards clip what sticks out. A chip's inert face would cover it
 * there. A select lies unseen over its field, so the field takes its ring.
 */
const focusRing = (color) => `
	:focus-visible:not(input, textarea), :has(> select:focus-visible) {
		outline: 2px solid ${color};
		outline-offset: -2px;
	}
	:focus-visible:has(> [inert]:only-child) { outline-offset: 1px; border-radius: ${RADIUS.xl}px; }
	[tabindex="-1"]:focus-visible { outline: none; }`;

const keyboard = {
	isAttached,

	/** Listens for keys, and rings the focused control in `color`. Returns the undoing. */
	start(color) {
		const styles = new CSSStyleSheet();
		styles.replaceSync(focusRing(color));
		document.adoptedStyleSheets.push(styles);
		// In the capture phase, as inputs and pressables keep their keys from bubbling.
		document.addEventListener("keydown", onKeyDown, true);
		return () => {
			document.removeEventListener("keydown", onKeyDown, true);
			document.adoptedStyleSheets = document.adoptedStyleSheets.filter((other) => other !== styles);
		};
	},
};

export default keyboard;
