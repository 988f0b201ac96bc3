/** The one question waiting for a yes or a no. */
import { create } from "zustand";

const useDialogStore = create((set, get) => ({
	question: null,
	ask(question) {
		get().answer(false);
		return new Promise((resolve) => set({ question: { ...question, resolve } }));
	},
	answer(agreed) {
		const { question } = get();
		set({ question: null });
		question?.resolve(agreed);
	},
}));

/** Resolves to true if the user chooses `action`. For what cannot be undone. */
export const confirm = ({ title, message, action, cancel = "Cancel", danger = false }) =>
	useDialogStore.getState().ask({ title, message, action, cancel, danger });

export const confirmDiscard = () =>
	confirm({
		title: "Discard your changes?",
		message: "What you entered here hasn't been saved.",
		action: "Discard",
		cancel: "Keep editing",
		danger: true,
	});

export default useDialogStore;
