// The sheets and dialogs that are open, lowest first, and the content of those drawn inside another.
import { create } from "zustand";

const useLayerStore = create((set) => ({
	ids: [],
	guests: {},
	open: (id) => set(({ ids }) => ({ ids: [...ids, id] })),
	draw: (id, content) => set(({ guests }) => ({ guests: { ...guests, [id]: content } })),
	close: (id) =>
		set(({ ids, guests }) => ({
			ids: ids.filter((other) => other !== id),
			guests: Object.fromEntries(Object.entries(guests).filter(([other]) => other !== id)),
		})),
}));

export default useLayerStore;
