/** Runs of days as people read them. */
import { formatDays } from "../../utils/format.js";

test.each([
	["2027-01-09", "2027-01-10", "Sat 9 Jan – Sun 10 Jan"],
	["2026-12-19", "2026-12-20", "Sat 19 Dec – Sun 20 Dec 2026"],
	["2026-12-19", "2026-12-19", "Sat 19 Dec 2026"],
	["2026-12-19", "2027-01-07", "Sat 19 Dec 2026 – Today"],
	["2025-12-19", "2026-12-20", "Fri 19 Dec 2025 – Sun 20 Dec 2026"],
])("%s to %s reads as %s", (from, to, words) => {
	expect(formatDays({ from, to }, "2027-01-07")).toBe(words);
});
