/** The daily goal as `SettingSheet` takes it, for Home and Settings. */
import { t } from "@awning/core/language/messages.js";
import MoneyField from "../../fields/MoneyField.jsx";

export const goalField = (dailyGoal, format) => ({
	name: "dailyGoal",
	title: t("settings.goal.change"),
	label: t("settings.goal.label"),
	first: dailyGoal ? format.typed(dailyGoal) : "",
	as: MoneyField,
	autoFocus: true,
	hint: t("settings.goal.hint"),
});
