/** Reading the Dashboard's figures. */
import { expect } from "@playwright/test";
import { button, goTo } from "./screens.js";

/** Checks labelled figures wherever they are showing, as in `{ Expenses: "$8.00" }`. */
export async function expectFigures(scope, figures) {
	for (const [label, value] of Object.entries(figures)) {
		const figure = scope.getByRole("group", { name: new RegExp(`^${label}: `) });
		await expect(figure).toHaveAccessibleName(`${label}: ${value}`);
	}
}

const LABELS = {
	sales: "Sales today",
	cogs: "Stock used",
	expenses: "Expenses",
	profit: "Est. profit",
};

/** Opens Home and checks any of `sales`, `cogs`, `expenses`, `profit` and the `lowStock` count. */
export async function expectDashboard(page, { lowStock, ...amounts }) {
	await goTo(page, "Home");
	for (const [name, value] of Object.entries(amounts)) {
		await expectFigures(page, { [LABELS[name]]: value });
	}
	if (lowStock === undefined) return;
	await expect(button(page, /^Low stock: /)).toHaveAccessibleName(
		new RegExp(`^Low stock: ${lowStock} item`),
	);
}
