/** Builds the app once for all workers. */
import { serveWebBuild } from "../../dev/harness/webBuild.js";

export default async function globalSetup() {
	const { url, stop } = await serveWebBuild();
	process.env.APP_URL = url;
	return stop;
}
