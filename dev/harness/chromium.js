/** How Playwright launches the system's Chromium, which `CHROMIUM` names if it isn't on the path. */
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

// The headless shell comes first: it draws no window round each page, which is a quarter of the work.
const NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

export function chromiumOptions() {
	const folders = process.env.PATH.split(delimiter);
	const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
	const executablePath = process.env.CHROMIUM ?? onPath.find(existsSync);
	if (!executablePath)
		throw new Error("Chromium isn't on the path. Install it, or set CHROMIUM to where it is.");
	return {
		executablePath,
		args: [
			"--disable-gpu",
			"--disable-quic",
			"--no-first-run",
			"--disable-background-networking",
			"--disable-component-update",
			"--disable-sync",
		],
	};
}
