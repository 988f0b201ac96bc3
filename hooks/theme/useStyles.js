/** Runs a style factory once for each theme, however many components use it. */
import { useTheme } from "./useTheme.js";

const sheetsByTheme = new WeakMap();

function sheetFor(theme, createStyles) {
	if (!sheetsByTheme.has(theme)) sheetsByTheme.set(theme, new WeakMap());
	const sheets = sheetsByTheme.get(theme);
	if (!sheets.has(createStyles)) sheets.set(createStyles, createStyles(theme));
	return sheets.get(createStyles);
}

export const useStyles = (createStyles) => sheetFor(useTheme(), createStyles);
