/**
 * Words that change at every tap, in a layout that stays. Where that layout is a constant or is
 * memoised, new words draw none of its views again.
 */
import { createContext, use } from "react";

const WordsContext = createContext(null);

/** Fills each `Blank` inside it with the prop of that name. */
export const Blanks = ({ children, ...words }) => (
	<WordsContext value={words}>{children}</WordsContext>
);

export const Blank = ({ name }) => use(WordsContext)[name];
