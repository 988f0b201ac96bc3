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
