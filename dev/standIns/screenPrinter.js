/** Printers whose paper comes out on screen, in `PrintedPaper`. */
import { create } from "zustand";
import { readEscPos } from "./readEscPos.js";

const PRINT_MS = 400;
const WORKING = { id: "working", name: "On-screen printer" };
const SWITCHED_OFF = { id: "off", name: "Switched-off printer" };

export const usePaperStore = create(() => ({ slips: [] }));

const pause = () => new Promise((resolve) => setTimeout(resolve, PRINT_MS));

const screenPrinter = {
	async search() {
		await pause();
		return [WORKING, SWITCHED_OFF];
	},

	async print(id, bytes) {
		await pause();
		if (id !== WORKING.id) throw new Error("Check that the printer is on and near.");
		usePaperStore.setState(({ slips }) => ({ slips: [...slips, readEscPos(bytes).lines] }));
	},
};

export default screenPrinter;
