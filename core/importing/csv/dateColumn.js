/** A column of dates, whose order of day, month and year is decided from all of its values. */
import { formatDate } from "../../language/dates.js";
import { t } from "../../language/messages.js";
import { DATE_ORDERS, dateReadings } from "./dates.js";
import { quoted, valueName } from "./text.js";

/** Show it every value with `add`, then `settle` it, then `read` each value. */
export class DateColumn {
	constructor() {
		this.readings = new Map();
		this.needOrder = [];
		this.orders = DATE_ORDERS;
	}

	add(text, line) {
		if (this.readings.has(text)) return;
		const readings = dateReadings(text);
		this.readings.set(text, readings);
		if (readings && !readings.certain) this.needOrder.push({ text, line, readings });
	}

	/** Fixes the order, or returns the question that would. */
	settle(answer) {
		const fitAll = DATE_ORDERS.filter((order) =>
			this.needOrder.every(({ readings }) => readings[order]),
		);
		if (answer) this.orders = [answer];
		else if (fitAll.length) this.orders = fitAll;

		// Ask about the date with the most meanings, so that the answer tells the orders apart.
		const meanings = ({ readings }) =>
			new Set(this.orders.map((order) => readings[order]).filter(Boolean)).size;
		const doubt =
			this.needOrder.find((date) => meanings(date) > 2) ??
			this.needOrder.find((date) => meanings(date) > 1);
		if (!doubt) return null;
		const { text, line, readings } = doubt;
		const options = this.orders
			.filter((order) => readings[order])
			.map((order) => ({ value: order, label: formatDate(readings[order], "dayLongMonthYear") }))
			.filter(({ label }, index, all) => all.findIndex((other) => other.label === label) === index);
		const choices = options
			.map(({ label }) => label)
			.reduce((first, second) => t("importing.ask.either", { first, second }));
		const message = t("importing.ask.dateOnLine", { text: quoted(text), line, choices });
		return { key: "dateOrder", message, text, line, options };
	}

	/** Returns `{ value }`, or `{ fault }` in the owner's words. */
	read(text) {
		if (!text) return { fault: t("importing.cell.missing", { value: valueName("date") }) };
		const readings = this.readings.get(text);
		if (!readings) return { fault: t("importing.cell.notADate", { text: quoted(text) }) };
		const value = readings.certain ?? this.orders.map((order) => readings[order]).find(Boolean);
		return value
			? { value }
			: { fault: t("importing.cell.otherDateOrder", { text: quoted(text) }) };
	}
}
