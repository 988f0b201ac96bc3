/** How Playwright launches the system's Chromium, which `CHROMIUM` names if it isn't on the path. */
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function chromiumOptions() {
	const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
		NAMES.map((name) => join(folder, name)),
	);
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
