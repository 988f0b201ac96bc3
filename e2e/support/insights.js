/** Ways round Insights. */
export const section = (page, name) => page.getByRole("region", { name, exact: true });

/** Picks a period by its chip. */
export const choose = (page, name) => page.getByRole("radio", { name, exact: true }).click();

/** Switches to one of the tabs of Insights, which must be open. */
export const showTab = (page, name) =>
	page.getByRole("tablist", { name: "Insights" }).getByRole("tab", { name }).click();
