/**
 * Words or parts that change at every tap, in a layout that stays. Where that layout is a constant
 * or is memoised, a change draws none of its views again.
 */
import { createContext, use } from "react";

const PartsContext = createContext(null);

/** Fills each `Blank` inside it with the prop of that name. */
export const Blanks = ({ children, ...parts }) => (
	<PartsContext value={parts}>{children}</PartsContext>
);

export const Blank = ({ name }) => use(PartsContext)[name];
