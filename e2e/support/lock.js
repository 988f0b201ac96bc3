/** Locking a phone to selling, and entering its PIN. */
import { expect } from "@playwright/test";
import { button, goTo, tab } from "./screens.js";

const PIN = "2580";

export async function enterPin(page, pin = PIN) {
	for (const digit of pin) await button(page, digit).last().click();
}

export async function lockPhone(page) {
	await goTo(page, "More", "Lock to selling", "Choose a PIN and lock");
	await enterPin(page);
	await enterPin(page);
	await expect(tab(page, "Unlock")).toBeVisible();
}
