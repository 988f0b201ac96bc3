/** This phone's choice of theme, text size and language. */
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { persistedAs } from "../../services/storage.js";

const useAppearanceStore = create(
	persist(
		(set) => ({
			/** "dark", "light" or "system". */
			mode: "dark",
			/** "normal", "large" or "largest". */
			textSize: "normal",
			/** One of `LANGUAGES`, or null to follow the phone. */
			language: null,
			setMode: (mode) => set({ mode }),
			setTextSize: (textSize) => set({ textSize }),
			setLanguage: (language) => set({ language }),
		}),
		persistedAs("appearance"),
	),
);

export default useAppearanceStore;
