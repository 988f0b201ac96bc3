/** Counting a cash box by its notes and coins. */
import { CURRENCIES } from "../base/currencies.js";
import { multiply, sum } from "../base/decimal.js";

/** What circulates besides the common `notes` that checkout offers. */
const OTHER_PIECES = {
	AED: [0.25, 0.5, 1, 1000],
	ARS: [10, 20, 50, 100, 200],
	AUD: [0.05, 0.1, 0.2, 0.5, 1, 2],
	BDT: [1, 2, 5],
	BHD: [0.005, 0.01, 0.025, 0.05, 0.1, 0.5],
	BRL: [0.05, 0.1, 0.25, 0.5, 1],
	CAD: [0.05, 0.1, 0.25, 1, 2],
	CHF: [0.05, 0.1, 0.2, 0.5, 1, 2],
	CLP: [10, 50, 100, 500],
	CNY: [0.1, 0.5],
	COP: [50, 100, 200, 500, 1000],
	CZK: [1, 2, 5, 10, 20, 5000],
	DKK: [0.5, 1, 2, 5, 10],
	EGP: [0.25, 0.5, 1],
	EUR: [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 2, 200],
	GBP: [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 2],
	GHS: [0.1, 0.2, 0.5, 1, 2],
	HKD: [0.1, 0.2, 0.5, 1, 2, 5, 1000],
	HUF: [5, 10, 20, 50, 100, 200],
	IDR: [100, 200, 500, 1000],
	ILS: [0.1, 0.5, 1, 2, 5],
	INR: [1, 2, 5],
	ISK: [1, 5, 10, 50, 100],
	JOD: [0.05, 0.1, 0.25, 0.5],
	JPY: [1, 5, 10, 50],
	KES: [1, 5, 10, 20],
	KHR: [100, 500, 2000, 100000],
	KRW: [10, 50, 100, 500],
	KWD: [0.005, 0.01, 0.02, 0.05, 0.1, 0.25, 0.5],
	LKR: [1, 2, 5, 10, 20],
	MAD: [0.5, 1, 2, 5],
	MVR: [0.5, 1, 2, 5, 1000],
	MXN: [0.5, 1, 2, 5, 10, 1000],
	MYR: [0.05, 0.1, 0.2, 0.5],
	NGN: [5, 10, 20, 50],
	NOK: [1, 5, 10, 20, 1000],
	NPR: [1, 2, 5],
	NZD: [0.1, 0.2, 0.5, 1, 2],
	PEN: [0.1, 0.2, 0.5, 1, 2, 200],
	PHP: [0.25, 1, 5, 10],
	PKR: [1, 2, 5, 10, 20],
	PLN: [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 500],
	QAR: [0.25, 0.5, 1],
	RON: [0.01, 0.05, 0.1, 0.5, 1, 500],
	SAR: [0.25, 0.5, 1, 2, 200],
	SEK: [1, 2, 5, 10, 1000],
	SGD: [0.05, 0.1, 0.2, 0.5, 1],
	THB: [0.25, 0.5, 1, 2, 5, 10],
	TRY: [0.25, 0.5, 1, 5],
	TWD: [1, 5, 10],
	TZS: [50, 100, 200, 500],
	UAH: [0.5, 1, 2, 5, 10],
	UGX: [50, 100, 200, 500],
	USD: [0.01, 0.05, 0.1, 0.25],
	VND: [1000, 2000, 5000],
	XAF: [5, 10, 25, 50, 100],
	XOF: [5, 10, 25, 50, 100, 200, 250],
	ZAR: [0.1, 0.2, 0.5, 1, 2, 5],
};

/** The values of a currency's notes and coins, largest first. */
export const denominationsOf = (currency) =>
	[...CURRENCIES[currency].notes, ...OTHER_PIECES[currency]].sort((a, b) => b - a).map(String);

/** What `pieces`, a count for each value, come to. A blank is none. */
export const valueOfPieces = (pieces) =>
	sum(Object.entries(pieces).map(([value, count]) => multiply(value, count || 0)));
