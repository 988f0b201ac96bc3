/** Whether this phone chimes for the queue. */
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { persistedAs } from "../../services/storage.js";

const useChimeStore = create(
	persist((set) => ({ isOn: true, setOn: (isOn) => set({ isOn }) }), persistedAs("chime")),
);

export default useChimeStore;
