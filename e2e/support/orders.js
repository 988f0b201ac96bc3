/** Steps on the order and cash-up screens. */
import { expect } from "@playwright/test";
import { readShared } from "./files.js";
import { button, fillIn, goTo, row, sheet } from "./screens.js";

const radio = (scope, name) => scope.getByRole("radio", { name });

export const openOrder = (page, title) => goTo(page, "More", "Orders", title);

/** Answers what a void and a refund both ask, and confirms with the button called `action`. */
export async function giveBack(form, { made, reason, action }) {
	await radio(form, made ? "Already made" : "Not made").click();
	await fillIn(form, { Reason: reason });
	await button(form, action).click();
	await expect(form).toBeHidden();
}

export async function correctMethod(page, method) {
	await button(page, /Correct payment method/).click();
	await radio(page, method).click();
	await button(page, "Save correction").click();
	await expect(sheet(page, "Correct payment method")).toBeHidden();
}

/** Fills in and saves the cash-up entry that `opener` opens. */
export async function enterCash(opener, amount, note = "") {
	await opener.click();
	const form = opener.page().getByRole("dialog");
	await fillIn(form, { Amount: amount, Note: note });
	await button(form, "Save").click();
	await expect(form).toBeHidden();
}

/** Checks every line of a labelled group's text, in order. */
export const expectLines = (page, name, lines) =>
	expect
		.poll(async () => {
			const shown = await page.getByRole("group", { name, exact: true }).innerText();
			return shown.split("\n").filter((line) => /\w/.test(line));
		})
		.toEqual(lines.flat());

/** Taps the button that offers a document, and returns what is shared in the chosen `way`. */
export async function sharedText(page, label, way = "Share as text") {
	await button(page, label).click();
	return readShared(row(page, way));
}
