/** The sheets and dialogs that are open, lowest first, and the content of those drawn inside another. */
import { createContext } from "react";
import { create } from "zustand";

// From the start of the first tap to the start of the second.
const DOUBLE_TAP_MS = 500;

/** The id of the layer that a part is drawn in. */
export const LayerContext = createContext();

/** True in the rows, header and footer of a `List`. */
export const InListContext = createContext(false);

let freshTouch = null;
let timer;

const useLayerStore = create((set) => ({
	ids: [],
	guests: {},
	/** Where a layer was tapped a moment before it closed, as `{ x, y }`. */
	shielded: null,
	touch(spot) {
		freshTouch = spot;
		clearTimeout(timer);
		timer = setTimeout(() => {
			freshTouch = null;
			set({ shielded: null });
		}, DOUBLE_TAP_MS);
	},
	open: (id) => set(({ ids }) => ({ ids: [...ids, id] })),
	draw: (id, content) => set(({ guests }) => ({ guests: { ...guests, [id]: content } })),
	close: (id) =>
		set(({ ids, guests }) => ({
			shielded: freshTouch,
			ids: ids.filter((other) => other !== id),
			guests: Object.fromEntries(Object.entries(guests).filter(([other]) => other !== id)),
		})),
}));

export default useLayerStore;
