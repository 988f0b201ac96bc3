/** What the tours of the screens share. */
import { button } from "./screens.js";

export const slug = (words) => words.toLowerCase().replaceAll(" ", "-");

export const scrollTo = (part) => part.evaluate((element) => element.scrollIntoView());

/** Opens a sheet, visits it as `stop`, and closes it. */
export async function visitSheet(visit, stop, opener) {
	await opener.first().click();
	await visit(stop, opener.page());
	await button(opener.page(), "Close").click();
}

/** Keeps the calls to `url` waiting. Returns a function after which they all fail. */
export async function holdCalls(page, url) {
	let fail;
	const failure = new Promise((resolve) => (fail = resolve));
	await page.route(url, (route) => failure.then(() => route.abort()));
	return fail;
}
