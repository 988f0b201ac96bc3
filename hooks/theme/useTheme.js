/** The current theme: colours, tones, type and scales. */
import { createContext, useContext } from "react";

export const ThemeContext = createContext(null);

export const useTheme = () => useContext(ThemeContext);
