/** A list's `windowSize`, widened to reach past its header: one that ends there draws every row. */
import { useRef, useState } from "react";

export function useListWindow(smallest) {
	const heights = useRef({ list: 0, header: 0 });
	const [windowSize, setWindowSize] = useState(smallest);

	function measured(part, { nativeEvent }) {
		heights.current[part] = nativeEvent.layout.height;
		const { list, header } = heights.current;
		if (list === 0) return;
		// The window is counted in heights of the list, and half of it lies ahead.
		const needed = Math.max(smallest, Math.ceil((2 * header) / list));
		if (needed !== windowSize) setWindowSize(needed);
	}

	return {
		windowSize,
		onListLayout: (event) => measured("list", event),
		onHeaderLayout: (event) => measured("header", event),
	};
}
