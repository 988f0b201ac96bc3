/** `npm run dev`: the dev server and Expo together, until Ctrl-C. Flags other than ours go to Expo. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import createFakeMenuReader from "./standIns/fakeMenuReader.js";
import { startDevServer } from "./server.js";

if (existsSync(".env")) process.loadEnvFile(".env");

const FAKE_MENU = "--fake-menu";
const flags = process.argv.slice(2);
const expoFlags = flags.filter((flag) => flag !== FAKE_MENU);
const port = Number(process.env.PORT || 4000);
const expoPort = process.env.RCT_METRO_PORT || "8081";

function lanAddress() {
	const addresses = Object.values(networkInterfaces()).flat();
	return addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

const server = await startDevServer({
	databaseUrl: process.env.DATABASE_URL,
	port,
	demo: true,
	...(flags.includes(FAKE_MENU) && { menuReader: createFakeMenuReader() }),
}).catch((error) => {
	const portTaken = error.code === "EADDRINUSE";
	console.error(portTaken ? `Port ${port} is in use. Set PORT to a free one.` : error.message);
	process.exit(1);
});

console.log(`
Awning is starting.
  In a browser   http://localhost:${expoPort}
  On a phone     exp://${lanAddress() ?? "localhost"}:${expoPort} in Expo Go, on the same Wi-Fi
  Server         ${server.url}
Test logins and sign-in codes are behind the violet handle at the app's right edge.
`);

const expo = spawn("expo", ["start", "--port", expoPort, ...expoFlags], {
	cwd: import.meta.dirname,
	env: { ...process.env, EXPO_PUBLIC_DEV_SERVER_PORT: String(port) },
	stdio: "inherit",
	// On Windows, npm installs commands as batch files.
	shell: process.platform === "win32",
});

// Expo owns the terminal and may see Ctrl-C first, so the server always stops on Expo's exit.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill(signal));

const [exitCode] = await once(expo, "exit");
await server.stop();
process.exitCode = exitCode ?? 0;
