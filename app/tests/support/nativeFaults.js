/** Finds what a browser forgives and a phone's native views crash on or ignore. */
import { StyleSheet } from "react-native";

const LENGTH =
	/^(min|max)?(width|height)$|^(margin|padding)|^(top|right|bottom|left|flexBasis)$|gap$/i;
const NUMBER = /^(flex|flexGrow|flexShrink|fontSize|lineHeight|letterSpacing|opacity)$/;
const FONTS = [
	"System",
	"sans-serif",
	"sans-serif-medium",
	"Fraunces_700Bold",
	"ionicons",
	"material-community",
];

// Android casts these props, and throws on any other type.
const PROP_TYPES = {
	accessibilityLabel: "string",
	accessibilityHint: "string",
	accessible: "boolean",
	accessibilityElementsHidden: "boolean",
	autoFocus: "boolean",
	editable: "boolean",
	multiline: "boolean",
	selectTextOnFocus: "boolean",
	numberOfLines: "number",
	maxLength: "number",
};

const given = (object) =>
	Object.entries(object ?? {}).filter(([, value]) => (value ?? null) !== null);

function isBadStyle([name, value]) {
	if (name === "fontFamily") return !FONTS.includes(value);
	if (NUMBER.test(name)) return !Number.isFinite(value);
	return LENGTH.test(name) && !Number.isFinite(value) && !/^(auto|-?[\d.]+%)$/.test(value);
}

const isControl = ({ type, props }) => type === "TextInput" || Boolean(props.onClick);

/** Takes no tap and says nothing, so there is nothing in it to reach. */
const isDecoration = ({ props }) =>
	props["aria-hidden"] && StyleSheet.flatten(props.style)?.pointerEvents === "none";

/** `view` is a node of `screen.toJSON()`. `isGrouped` says that a parent is read out as one. */
export function nativeFaults(view, isGrouped = false) {
	if (Array.isArray(view)) return view.flatMap((each) => nativeFaults(each, isGrouped));
	if (!view?.type) return [];
	const { type, props } = view;
	const children = view.children ?? [];
	const faults = [
		...given(props).filter(
			([name, value]) => PROP_TYPES[name] && PROP_TYPES[name] !== typeof value,
		),
		...given(props.accessibilityState).filter(([, value]) => typeof value !== "boolean"),
		...given(StyleSheet.flatten(props.style)).filter(isBadStyle),
		...children
			.filter((child) => typeof child === "string" && type !== "Text")
			.map((text) => ["text outside <Text>", text]),
	].map(([name, value]) => `${type} has ${name}: ${value}`);
	if (isGrouped && isControl(view)) {
		faults.push(`VoiceOver can't reach ${props.accessibilityLabel ?? props.role}`);
	}
	return [
		...faults,
		...nativeFaults(children, !isDecoration(view) && (isGrouped || props.accessible)),
	];
}
