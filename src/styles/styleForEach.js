/** A ready-made style for each step of a scale. One made while drawing is worked out every time. */
import { StyleSheet } from "react-native";

export const styleForEach = (scale, property) =>
	StyleSheet.create(
		Object.fromEntries(Object.entries(scale).map(([step, value]) => [step, { [property]: value }])),
	);
