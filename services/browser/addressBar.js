/** The browser's address and history, beyond what React Navigation's linking does with them. */
const read = () => location.pathname + location.search;

export function createAddressBar() {
	let interceptor = null;

	// A window's listeners run in the order they were added, so this one is before React Navigation's.
	window.addEventListener("popstate", (event) => interceptor?.(event));

	return {
		read,
		replace: (address) => history.replaceState(null, "", address),

		/** Back calls `onBack`, and leaves the page at `shownAddress()`. Returns the undoing. */
		takeOverBack({ shownAddress, onBack }) {
			let entry = history.state;
			// A screen that has only just opened has no entry yet.
			const timer = setTimeout(() => read() === shownAddress() && (entry = history.state));

			interceptor = (event) => {
				const isCatchingUp = read() === shownAddress();
				if (isCatchingUp) {
					entry = history.state;
					return;
				}
				event.stopImmediatePropagation();
				history.pushState(entry, "", shownAddress());
				onBack();
			};
			return () => {
				clearTimeout(timer);
				interceptor = null;
			};
		},

		/** The browser asks before the page is reloaded, closed or left. Returns the undoing. */
		askBeforeLeaving() {
			const ask = (event) => event.preventDefault();
			window.addEventListener("beforeunload", ask);
			return () => window.removeEventListener("beforeunload", ask);
		},
	};
}
