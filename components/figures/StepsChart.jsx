/** One figure of a summary, drawn over a period. */
import { formatDate } from "@awning/core/language/dates.js";
import { useToday } from "../../hooks/account/useBusiness.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { formatDays } from "../../utils/format.js";
import { BarChart } from "../ui/index.js";

/** `steps` and the optional `stepsBefore` come from `summarySteps`. */
export default function StepsChart({ label, steps, stepsBefore, figure }) {
	const format = useFormat();
	const today = useToday();
	const points = steps.map((step, index) => ({
		label: formatDays(step, today),
		tick: formatDate(step.from, steps.length <= 7 ? "shortWeekday" : "dayMonth"),
		value: step.summary[figure],
		before: stepsBefore?.[index].summary[figure],
	}));
	return <BarChart label={label} points={points} formatValue={format.money} />;
}
