/** The daily goal as `SettingSheet` takes it, for Home and Settings. */
import MoneyField from "../../fields/MoneyField.jsx";

export const goalField = (dailyGoal, format) => ({
	name: "dailyGoal",
	label: "Daily goal",
	first: dailyGoal ? format.typed(dailyGoal) : "",
	as: MoneyField,
	autoFocus: true,
	hint: "The sales to aim for, shown on Home. An event can have its own. Leave blank for none.",
});
