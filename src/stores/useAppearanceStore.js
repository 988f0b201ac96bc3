/** This phone's choice of theme and text size. */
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
			setMode: (mode) => set({ mode }),
			setTextSize: (textSize) => set({ textSize }),
		}),
		persistedAs("appearance"),
	),
);

export default useAppearanceStore;
