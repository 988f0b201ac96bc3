/** The `language` and `locale` in use, from the phone's own settings and the choice in ours. */
import { create } from "zustand";
import { shallow } from "zustand/shallow";
import { readerOf } from "@awning/core/language/languages.js";
import { setReader } from "@awning/core/language/messages.js";
import { preferredLanguages } from "../../services/device/locale.js";
import useAppearanceStore from "./useAppearanceStore.js";

const useReaderStore = create(() => ({}));

export function refreshReader() {
	const reader = readerOf(preferredLanguages(), useAppearanceStore.getState().language);
	if (shallow(reader, useReaderStore.getState())) return;
	setReader(reader);
	useReaderStore.setState(reader);
}

refreshReader();
useAppearanceStore.subscribe(refreshReader);

export default useReaderStore;
