/** Tells when the browser goes offline or online. NetInfo can miss it in a page that started offline. */
const EVENTS = ["online", "offline"];

const connection = {
	/** Calls `listener(isConnected)` with the present state and each change; returns an unsubscribe. */
	watch(listener) {
		const tell = () => listener(navigator.onLine);
		for (const event of EVENTS) window.addEventListener(event, tell);
		tell();
		return () => EVENTS.forEach((event) => window.removeEventListener(event, tell));
	},
};

export default connection;
