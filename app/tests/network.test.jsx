/** The ways in which a phone's network and time zones differ from a browser's. */
import { io } from "socket.io-client";
import { wallClock } from "@awning/core/base/days.js";
import { COMPRESSED, createHttp } from "../../services/http.js";
import { keepInSync } from "../../services/sync/keepInSync.js";
import { API_URL, network } from "./support/network.js";

test.each([
	[200, "unreachable"],
	[15_000, "timeout"],
])("a network error after %i ms is reported as %s", async (wait, code) => {
	jest.useFakeTimers();
	network.answers["GET /plan"] = () => jest.advanceTimersByTime(wait);
	await expect(createHttp({ baseUrl: API_URL }).get("/plan")).rejects.toMatchObject({ code });
});

test.each(["", "/awning"])("the socket of a server at %j is under that folder", (folder) => {
	const client = {
		sync: async () => {},
		answerCount: () => 0,
		state: { subscribe: () => () => {} },
	};
	keepInSync(client, { baseUrl: API_URL + folder, token: "secret" }).stop();
	expect(io.mock.lastCall).toMatchObject([
		API_URL,
		{ path: `${folder}/socket.io`, transports: ["websocket"] },
	]);
});

test("a phone too old to know Kyiv's zone by that name still tells its time", () => {
	const { DateTimeFormat } = Intl;
	jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
		if (options.timeZone === "Europe/Kyiv") throw new RangeError("Invalid timezone name!");
		return new DateTimeFormat(locale, options);
	});
	const noon = Date.parse("2027-07-01T12:00:00Z");
	expect(wallClock(noon, { timeZone: "Europe/Kyiv" }).time).toBe("15:00");
});

test("a long body goes gzipped, with no header that Android would strip", async () => {
	const body = { note: "Trà đá 🧋".repeat(1000) };
	network.answers["POST /echo"] = (request) => request;
	const echo = await createHttp({ baseUrl: API_URL }).post("/echo", body, COMPRESSED);
	expect(echo).toMatchObject({ body, headers: { "Content-Type": "application/gzip" } });
	expect(echo.headers).not.toHaveProperty("Content-Encoding");
});

test("a sync that fails after some answers is tried again soon, with no longer wait each time", async () => {
	jest.useFakeTimers();
	const sync = jest.fn(() => Promise.reject(new Error("cut")));
	let answers = 0;
	const client = { sync, answerCount: () => answers++, state: { subscribe: () => () => {} } };
	const { stop } = keepInSync(client, { baseUrl: API_URL, token: "secret" });
	await jest.advanceTimersByTimeAsync(10_000);
	stop();
	expect(sync).toHaveBeenCalledTimes(11);
});
