/**
 * What a market's terms cost: its fee, its commission and the pay for its shifts. They are worked
 * out when they are read, so a late sale or a moved date can't leave them wrong.
 */
import { add, divide, isPositive, max, multiply, subtract, sum } from "../base/decimal.js";
import { roundMoney } from "../base/money.js";
import { sumFigures } from "../records/tally.js";
import { eventOn, isDuring } from "./events.js";

export const TERMS = ["fee", "commissionPercent", "hourlyPay", "hours"];

export const hasCosts = ({ fee, commissionPercent, hourlyPay }) =>
	[fee, commissionPercent, hourlyPay].some((term) => isPositive(term ?? 0));

/** `{ fee, commission, organiser, pay }` on some `sales`. The organiser gets the first two. */
export function costsOn(event, sales, currency) {
	const fee = event.fee ?? "0";
	const share = divide(multiply(max(sales, 0), event.commissionPercent ?? 0), 100);
	const commission = roundMoney(share, currency);
	const shiftPay = roundMoney(multiply(event.hourlyPay ?? 0, event.hours ?? 0), currency);
	return {
		fee,
		commission,
		organiser: add(fee, commission),
		pay: multiply(shiftPay, event.shifts.length),
	};
}

/** Those of the `dayTotals` that belong to the event, and not to one that overlaps it. */
export const ownTotals = (records, event, dayTotals) =>
	dayTotals.filter(
		(total) =>
			isDuring(event, total) && eventOn(records, total.locationId, total.day)?.id === event.id,
	);

/** What the terms come to beyond the Stall fee and Wages expenses in an event's own `totals`. */
function unrecordedCosts(event, totals, currency) {
	const sales = sum(totals.map(({ figures }) => figures.sales ?? 0));
	const recorded = (category) =>
		sum(totals.map(({ figures }) => figures.expenses?.[category] ?? 0));
	const { organiser, pay } = costsOn(event, sales, currency);
	return {
		stallFee: max(subtract(organiser, recorded("stallFee")), 0),
		wages: max(subtract(pay, recorded("wages")), 0),
	};
}

/**
 * What an event's terms add to each of its days, in the shape of day totals. They count from its
 * first sale, so a date that the stall stayed away from costs nothing. An expense that pays them
 * takes their place, even on a later day. What fell due before `knownFrom`, the first day that
 * `dayTotals` cover, is left out.
 */
export function chargesOf(records, event, dayTotals, knownFrom = event.startDate) {
	const during = dayTotals
		.filter((total) => isDuring(event, total))
		.sort((a, b) => Date.parse(a.day) - Date.parse(b.day));
	const firstSale = during.findIndex(({ figures }) => figures.orders || figures.imported);
	if (firstSale < 0) return [];
	const own = ownTotals(records, event, during);
	const fee = event.startDate < knownFrom ? null : event.fee;
	let charged = { stallFee: 0, wages: 0 };
	return during.slice(firstSale).map(({ id, locationId, day }) => {
		const shifts = event.shifts.filter(({ date }) => knownFrom <= date && date <= day);
		const soFar = own.filter((total) => total.day <= day);
		const due = unrecordedCosts({ ...event, fee, shifts }, soFar, records.business.currency);
		const stallFee = subtract(due.stallFee, charged.stallFee);
		const wages = subtract(due.wages, charged.wages);
		charged = due;
		const figures = { expenses: { stallFee, wages }, marketCosts: add(stallFee, wages) };
		return { id, locationId, day, figures };
	});
}

/** The first day whose totals it takes to know the markets' costs from `from` on. */
export const costsStartFor = (records, from) =>
	records
		.all("event")
		.filter((event) => hasCosts(event) && event.endDate >= from)
		.reduce((first, { startDate }) => (startDate < first ? startDate : first), from);

/** The day totals from `knownFrom` on, with the markets' costs among their expenses. */
export function withMarketCosts(records, dayTotals, knownFrom) {
	const known = dayTotals.filter(({ day }) => day >= knownFrom);
	const charges = sumFigures(
		records
			.all("event")
			.filter((event) => hasCosts(event) && event.endDate >= knownFrom)
			.flatMap((event) => chargesOf(records, event, known, knownFrom))
			.map(({ id, figures }) => ({ [id]: figures })),
	);
	return known.map((total) => {
		if (!charges[total.id]) return total;
		const { expenses, ...others } = total.figures;
		return { ...total, figures: { ...others, ...sumFigures([{ expenses }, charges[total.id]]) } };
	});
}
