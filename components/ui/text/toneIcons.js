/** The icon that goes with a message's tone, so that colour never speaks alone. */
export const TONE_ICONS = {
	neutral: "information-circle",
	accent: "information-circle",
	info: "information-circle",
	warning: "warning",
	error: "alert-circle",
	success: "checkmark-circle",
};
