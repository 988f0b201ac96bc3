/** While something is unsaved, a browser asks before it reloads or closes the page. */
import { useEffect } from "react";
import { useServices } from "../data/useServices.js";

export function useUnloadGuard(dirty) {
	const { addressBar } = useServices();
	useEffect(() => (dirty ? addressBar?.askBeforeLeaving() : undefined), [addressBar, dirty]);
}
