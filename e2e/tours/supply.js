/** Production, purchases and expenses, on the demo stall and on a new Free one. */
import { signUp } from "../../dev/harness/actors.js";
import { addDemoMenu } from "../support/counter.js";
import { button, goTo, row } from "../support/screens.js";
import { fillExpense, fillPurchase, fillRun, save } from "../support/supply.js";
import { visitSheet } from "../support/tours.js";

async function tourNewStall(visit, { server, openPhone }) {
	const owner = await signUp(server);
	await addDemoMenu(owner);
	const page = await openPhone(owner);
	await goTo(page, "More", "Expenses");
	await visit("expenses-empty", page);
	const expense = await fillExpense(page, "38", "Stock bought");
	await visit("expense-free", page);
	await save(expense);

	await goTo(page, "Stock", "Production");
	await visit("production-empty", page);
	const run = await fillRun(page, "Steamed bun", { batches: "2", made: "5" });
	await visit("new-run-free", page);
	await run.getByRole("switch", { name: "It happened earlier" }).click();
	await button(run, /^Date/).scrollIntoViewIfNeeded();
	await visit("run-earlier", page);
	await save(run);
	await row(page, "Steamed bun").click();
	await visit("run-free", page);

	await goTo(page, "Stock", "Purchases");
	await visit("purchases-locked", page);
	await owner.setPlan("stallPro");
	await button(page, "Record purchase").waitFor();
	await visit("purchases-empty", page);
	const lines = {
		Flour: ["25 kg", "95"],
		"Black tea": ["1 kg", "60"],
		"Chicken thigh": ["5 kg", "9"],
	};
	await save(await fillPurchase(page, lines));
	await visit("margins", page);
	await visitSheet(visit, "all-margins", button(page, /^See all/));
	await button(page, "Undo purchase").click();
	await button(page, "Undo it").click();
	await visit("purchase-undone", page);
}

export default async function tour(page, visit, others) {
	await goTo(page, "Stock", "Production");
	await visit("production");
	await row(page, "Steamed bun").first().click();
	await visit("run");
	await visitSheet(visit, "new-run", button(page, "Make again"));
	await visitSheet(visit, "edit-run", button(page, "Edit"));

	await goTo(page, "Stock", "Purchases");
	await visit("purchases");
	await visitSheet(visit, "new-purchase", button(page, "Record purchase"));
	await row(page, "Harbour Wholesale").first().click();
	await visit("purchase");
	await visitSheet(visit, "buy-again", button(page, "Buy again"));
	await visitSheet(visit, "edit-purchase", button(page, "Edit"));

	await goTo(page, "More", "Expenses");
	await visit("expenses");
	await visitSheet(visit, "new-expense", button(page, "Add expense"));
	await visitSheet(visit, "edit-expense", button(page, /^Stall fee [^:]/));
	await tourNewStall(visit, others);
}
