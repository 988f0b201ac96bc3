/**
 * The currencies on offer, with their decimal digits and common cash. The table is ours because
 * phones and servers disagree about digits, and a total must round the same way on both.
 */
import { phrase, translated } from "../language/messages.js";

const ROWS = [
	["AED", phrase("currency.AED"), 2, [5, 10, 20, 50, 100, 200, 500]],
	["ARS", phrase("currency.ARS"), 2, [500, 1000, 2000, 10000, 20000]],
	["AUD", phrase("currency.AUD"), 2, [5, 10, 20, 50, 100]],
	["BDT", phrase("currency.BDT"), 2, [10, 20, 50, 100, 200, 500, 1000]],
	["BHD", phrase("currency.BHD"), 3, [1, 5, 10, 20]],
	["BRL", phrase("currency.BRL"), 2, [2, 5, 10, 20, 50, 100, 200]],
	["CAD", phrase("currency.CAD"), 2, [5, 10, 20, 50, 100]],
	["CHF", phrase("currency.CHF"), 2, [5, 10, 20, 50, 100, 200]],
	["CLP", phrase("currency.CLP"), 0, [1000, 2000, 5000, 10000, 20000]],
	["CNY", phrase("currency.CNY"), 2, [1, 5, 10, 20, 50, 100]],
	["COP", phrase("currency.COP"), 0, [2000, 5000, 10000, 20000, 50000, 100000]],
	["CZK", phrase("currency.CZK"), 2, [50, 100, 200, 500, 1000, 2000]],
	["DKK", phrase("currency.DKK"), 2, [20, 50, 100, 200, 500]],
	["EGP", phrase("currency.EGP"), 2, [5, 10, 20, 50, 100, 200]],
	["EUR", phrase("currency.EUR"), 2, [1, 5, 10, 20, 50, 100]],
	["GBP", phrase("currency.GBP"), 2, [1, 5, 10, 20, 50]],
	["GHS", phrase("currency.GHS"), 2, [5, 10, 20, 50, 100, 200]],
	["HKD", phrase("currency.HKD"), 2, [10, 20, 50, 100, 500]],
	["HUF", phrase("currency.HUF"), 0, [500, 1000, 2000, 5000, 10000, 20000]],
	["IDR", phrase("currency.IDR"), 0, [2000, 5000, 10000, 20000, 50000, 100000]],
	["ILS", phrase("currency.ILS"), 2, [10, 20, 50, 100, 200]],
	["INR", phrase("currency.INR"), 2, [10, 20, 50, 100, 200, 500]],
	["ISK", phrase("currency.ISK"), 0, [500, 1000, 5000, 10000]],
	["JOD", phrase("currency.JOD"), 3, [1, 5, 10, 20, 50]],
	["JPY", phrase("currency.JPY"), 0, [100, 500, 1000, 5000, 10000]],
	["KES", phrase("currency.KES"), 2, [50, 100, 200, 500, 1000]],
	["KHR", phrase("currency.KHR"), 0, [1000, 5000, 10000, 20000, 50000]],
	["KRW", phrase("currency.KRW"), 0, [1000, 5000, 10000, 50000]],
	["KWD", phrase("currency.KWD"), 3, [1, 5, 10, 20]],
	["LKR", phrase("currency.LKR"), 2, [50, 100, 500, 1000, 5000]],
	["MAD", phrase("currency.MAD"), 2, [10, 20, 50, 100, 200]],
	["MVR", phrase("currency.MVR"), 2, [10, 20, 50, 100, 500]],
	["MXN", phrase("currency.MXN"), 2, [20, 50, 100, 200, 500]],
	["MYR", phrase("currency.MYR"), 2, [1, 5, 10, 20, 50, 100]],
	["NGN", phrase("currency.NGN"), 2, [100, 200, 500, 1000]],
	["NOK", phrase("currency.NOK"), 2, [50, 100, 200, 500]],
	["NPR", phrase("currency.NPR"), 2, [10, 20, 50, 100, 500, 1000]],
	["NZD", phrase("currency.NZD"), 2, [5, 10, 20, 50, 100]],
	["PEN", phrase("currency.PEN"), 2, [5, 10, 20, 50, 100]],
	["PHP", phrase("currency.PHP"), 2, [20, 50, 100, 200, 500, 1000]],
	["PKR", phrase("currency.PKR"), 2, [50, 100, 500, 1000, 5000]],
	["PLN", phrase("currency.PLN"), 2, [10, 20, 50, 100, 200]],
	["QAR", phrase("currency.QAR"), 2, [5, 10, 50, 100, 200, 500]],
	["RON", phrase("currency.RON"), 2, [5, 10, 20, 50, 100, 200]],
	["SAR", phrase("currency.SAR"), 2, [5, 10, 50, 100, 500]],
	["SEK", phrase("currency.SEK"), 2, [20, 50, 100, 200, 500]],
	["SGD", phrase("currency.SGD"), 2, [2, 5, 10, 50, 100]],
	["THB", phrase("currency.THB"), 2, [20, 50, 100, 500, 1000]],
	["TRY", phrase("currency.TRY"), 2, [10, 20, 50, 100, 200]],
	["TWD", phrase("currency.TWD"), 0, [50, 100, 500, 1000]],
	["TZS", phrase("currency.TZS"), 0, [1000, 2000, 5000, 10000]],
	["UAH", phrase("currency.UAH"), 2, [20, 50, 100, 200, 500, 1000]],
	["UGX", phrase("currency.UGX"), 0, [1000, 2000, 5000, 10000, 20000, 50000]],
	["USD", phrase("currency.USD"), 2, [1, 5, 10, 20, 50, 100]],
	["VND", phrase("currency.VND"), 0, [10000, 20000, 50000, 100000, 200000, 500000]],
	["XAF", phrase("currency.XAF"), 0, [500, 1000, 2000, 5000, 10000]],
	["XOF", phrase("currency.XOF"), 0, [500, 1000, 2000, 5000, 10000]],
	["ZAR", phrase("currency.ZAR"), 2, [10, 20, 50, 100, 200]],
];

export const CURRENCIES = Object.fromEntries(
	ROWS.map(([code, name, digits, notes]) => [code, translated({ code, name, digits, notes })]),
);

const EURO_AREA = "AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK".split(" ");

/** The currency on offer for a region such as "GB", or null. A country's own begins with its code. */
export function currencyOfRegion(region) {
	if (EURO_AREA.includes(region)) return "EUR";
	return Object.keys(CURRENCIES).find((code) => code.slice(0, 2) === region) ?? null;
}
