/**
 * A FlatList's separator for each named gap. A flex `gap` would belong to no row, and a FlatList
 * draws all its rows whenever its window ends outside one.
 */
import { memo } from "react";
import { View } from "react-native";
import { SPACE } from "../../../constants/scales.js";

const rowGap = (height) =>
	memo(function RowGap() {
		return <View style={{ height }} />;
	});

export const ROW_GAPS = Object.fromEntries(
	Object.entries(SPACE).map(([name, height]) => [name, height > 0 ? rowGap(height) : null]),
);
