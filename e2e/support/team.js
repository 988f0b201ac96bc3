/** Steps that the staff, plan and settings tests share. */
import { button, goTo, sheet } from "./screens.js";

/** Answers the question or sheet called `title` with one of its buttons. */
export const answer = (page, title, action) => button(sheet(page, title), action).click();

/** Signs out of a phone that has nothing unsent. */
export async function signOut(page) {
	await goTo(page, "More", "Settings", "Sign out");
	await answer(page, "Sign out?", "Sign out");
}
