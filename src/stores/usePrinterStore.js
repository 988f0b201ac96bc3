/** This phone's receipt printer, and what it prints at each sale. */
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { persistedAs } from "../../services/storage.js";

const usePrinterStore = create(
	persist(
		() => ({
			/** `{ id, name }`, or null. */
			printer: null,
			/** In millimetres. */
			paper: 58,
			printsReceipts: false,
			printsTickets: false,
		}),
		persistedAs("printer"),
	),
);

export default usePrinterStore;
