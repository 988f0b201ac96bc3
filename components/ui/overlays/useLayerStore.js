/** The sheets and dialogs that are open, lowest first, and the spot that a double tap would hit. */
import { createContext, useContext } from "react";
import { create } from "zustand";

// From the start of the first tap to the start of the second.
const DOUBLE_TAP_MS = 500;

/** The id of the layer that a part is drawn in. The screens have none. */
export const LayerContext = createContext();

let freshTouch = null;
let timer;

const useLayerStore = create((set) => ({
	ids: [],
	/** Where the tap landed that has just opened or closed a layer, as `{ x, y }`. */
	shielded: null,
	touch(spot) {
		freshTouch = spot;
		set({ shielded: null });
		clearTimeout(timer);
		timer = setTimeout(() => {
			freshTouch = null;
			set({ shielded: null });
		}, DOUBLE_TAP_MS);
	},
	open: (id) => set(({ ids }) => ({ shielded: freshTouch, ids: [...ids, id] })),
	close: (id) =>
		set(({ ids }) => ({ shielded: freshTouch, ids: ids.filter((other) => other !== id) })),
}));

/** Whether no layer covers the calling part. */
export function useIsTopmost() {
	const layer = useContext(LayerContext);
	return useLayerStore((state) => state.ids.at(-1) === layer);
}

export default useLayerStore;
