/** The colour scheme of what the browser draws itself: scroll bars and date fields. */
const appearance = {
	setMode(mode) {
		document.documentElement.style.colorScheme = mode === "system" ? "light dark" : mode;
	},
};

export default appearance;
