/** The one short message on show. A new one replaces it. */
import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const GLANCE_MS = 3000;
const READ_AND_ACT_MS = 6000;

let timer;

const useToastStore = create((set, get) => ({
	current: null,
	/** The focused screen's header, `{ actionWidth }`, whose Back button and action stay in view. */
	header: null,
	show(current) {
		clearTimeout(timer);
		const lingers = current.undo || current.tone !== "success";
		timer = setTimeout(get().dismiss, lingers ? READ_AND_ACT_MS : GLANCE_MS);
		set({ current });
	},
	dismiss() {
		clearTimeout(timer);
		set({ current: null });
	},
}));

/** `tone` is "success", "info", "warning" or "error"; `undo` adds an Undo button that calls it. */
export function toast(message, { tone = "success", undo } = {}) {
	useToastStore.getState().show({ message, tone, undo });
	AccessibilityInfo.announceForAccessibility(message);
}

export default useToastStore;
