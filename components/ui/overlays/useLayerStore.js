/** The sheets and dialogs that are open, lowest first. */
import { createContext, useContext } from "react";
import { create } from "zustand";
import { shieldTap } from "./useTapStore.js";

/** The id of the layer that a part is drawn in. The screens have none. */
export const LayerContext = createContext();

const useLayerStore = create((set) => ({
	ids: [],
	/** Asks the topmost layer to close. Only a browser sets it, for its Back button. */
	closeTopmost: null,
	open(id) {
		shieldTap();
		set(({ ids }) => ({ ids: [...ids, id] }));
	},
	close(id) {
		shieldTap();
		set(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
	},
}));

/** Whether no layer covers the calling part. */
export function useIsTopmost() {
	const layer = useContext(LayerContext);
	return useLayerStore((state) => state.ids.at(-1) === layer);
}

export default useLayerStore;

/**
 * A function that wraps each layer opened below it. The host drops a layer one render after its
 * owner goes, so this lets one go at once with the data that it reads.
 */
export const LayerGateContext = createContext((layer) => layer);
