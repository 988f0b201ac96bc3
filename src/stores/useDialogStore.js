/** The one question waiting for a yes or a no. */
import { create } from "zustand";
import { t } from "@awning/core/language/messages.js";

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
export const confirm = ({ title, message, action, cancel = t("common.cancel"), danger = false }) =>
	useDialogStore.getState().ask({ title, message, action, cancel, danger });

export const confirmDiscard = () =>
	confirm({
		title: t("device.discard.question"),
		message: t("device.discard.warning"),
		action: t("device.discard.action"),
		cancel: t("device.discard.keepEditing"),
		danger: true,
	});

export default useDialogStore;
