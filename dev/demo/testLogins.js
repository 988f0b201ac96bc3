/** The demo stall's accounts. Their sign-in codes are printed, and shown in the dev panel. */
export const TEST_LOGINS = [
	{ email: "owner@awning.test", label: "Owner" },
	{ email: "staff@awning.test", label: "Staff, sales only" },
];
