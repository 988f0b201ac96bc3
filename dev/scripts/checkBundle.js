/** Fails unless the production export in dist/ is free of dev code and test logins. */
import { readFileSync } from "node:fs";
import path from "node:path";
import { TEST_LOGINS } from "../demo/testLogins.js";

const NOT_SHIPPED = /(^|\/)(dev|e2e|bench|server|tests)\//;

const read = (file) => readFileSync(path.join(import.meta.dirname, "../../dist", file));

const { fileMetadata } = JSON.parse(read("metadata.json"));

for (const platform of ["ios", "android"]) {
	const { bundle } = fileMetadata[platform];
	const code = read(bundle);
	const { sources } = JSON.parse(read(`${bundle}.map`));
	const ours = sources.filter((source) => !source.includes("node_modules/"));

	const faults = [
		...ours.filter((source) => NOT_SHIPPED.test(source)),
		...TEST_LOGINS.map(({ email }) => email).filter((email) => code.includes(email)),
	].map((found) => `holds ${found}`);
	// A map that names none of our files would pass whatever the bundle held.
	if (!ours.some((source) => source.endsWith("app/App.jsx"))) faults.push("lacks app/App.jsx");

	for (const fault of faults) console.error(`The ${platform} bundle ${fault}.`);
	if (faults.length > 0) process.exitCode = 1;
	else console.log(`${platform}: ${ours.length} of our files, none from dev/, and no test login.`);
}
