/** A `key` that changes with the language. What is under it is drawn anew, so `t` needs no hook. */
import { useLocales } from "expo-localization";
import { useEffect } from "react";
import useReaderStore, { refreshReader } from "../../src/stores/useReaderStore.js";

export function useReaderKey() {
	const phoneLocales = useLocales();
	useEffect(() => refreshReader(), [phoneLocales]);
	return useReaderStore(({ language, locale }) => `${language} ${locale}`);
}
