/** A customer's open page, as far as the server can tell. */
import { once } from "node:events";
import { get } from "node:http";

/** Its `updates` grow as they arrive. It `isGone` once told that the link has ended. */
export async function openPage(server, key, headers) {
	const request = get(`${server.url}/s/${key}/live`, { headers, agent: false });
	const [response] = await once(request, "response");
	const page = { status: response.statusCode, updates: [], close: () => request.destroy() };
	let unfinished = "";
	response.setEncoding("utf8").on("data", (chunk) => {
		const events = (unfinished + chunk).split("\n\n");
		unfinished = events.pop();
		for (const event of events) {
			const [, name, data] = /^event: (\w+)\ndata: (.*)$/.exec(event);
			if (name === "update") page.updates.push(JSON.parse(data));
			page.isGone ||= name === "gone";
		}
	});
	response.on("close", () => (page.isClosed = true));

	/** The numbers that it shows as "ready" or "preparing", with spaces between. */
	page.shows = (stage) => {
		const [section] = new RegExp(`id="${stage}".*?</section>`).exec(
			page.updates.at(-1)?.numbers,
		) ?? [""];
		return Array.from(section.matchAll(/>([^<]*)<\/a>/g), ([, number]) => number).join(" ");
	};
	return page;
}
