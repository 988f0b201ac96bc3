/**
 * The currencies on offer, with their decimal digits and common cash. The table is ours because
 * phones and servers disagree about digits, and a total must round the same way on both.
 */
const ROWS = [
	["AED", "UAE dirham", 2, [5, 10, 20, 50, 100, 200, 500]],
	["ARS", "Argentine peso", 2, [500, 1000, 2000, 10000, 20000]],
	["AUD", "Australian dollar", 2, [5, 10, 20, 50, 100]],
	["BDT", "Bangladeshi taka", 2, [10, 20, 50, 100, 200, 500, 1000]],
	["BHD", "Bahraini dinar", 3, [1, 5, 10, 20]],
	["BRL", "Brazilian real", 2, [2, 5, 10, 20, 50, 100, 200]],
	["CAD", "Canadian dollar", 2, [5, 10, 20, 50, 100]],
	["CHF", "Swiss franc", 2, [5, 10, 20, 50, 100, 200]],
	["CLP", "Chilean peso", 0, [1000, 2000, 5000, 10000, 20000]],
	["CNY", "Chinese yuan", 2, [1, 5, 10, 20, 50, 100]],
	["COP", "Colombian peso", 0, [2000, 5000, 10000, 20000, 50000, 100000]],
	["CZK", "Czech koruna", 2, [50, 100, 200, 500, 1000, 2000]],
	["DKK", "Danish krone", 2, [20, 50, 100, 200, 500]],
	["EGP", "Egyptian pound", 2, [5, 10, 20, 50, 100, 200]],
	["EUR", "Euro", 2, [1, 5, 10, 20, 50, 100]],
	["GBP", "Pound sterling", 2, [1, 5, 10, 20, 50]],
	["GHS", "Ghanaian cedi", 2, [5, 10, 20, 50, 100, 200]],
	["HKD", "Hong Kong dollar", 2, [10, 20, 50, 100, 500]],
	["HUF", "Hungarian forint", 0, [500, 1000, 2000, 5000, 10000, 20000]],
	["IDR", "Indonesian rupiah", 0, [2000, 5000, 10000, 20000, 50000, 100000]],
	["ILS", "Israeli shekel", 2, [10, 20, 50, 100, 200]],
	["INR", "Indian rupee", 2, [10, 20, 50, 100, 200, 500]],
	["ISK", "Icelandic króna", 0, [500, 1000, 5000, 10000]],
	["JOD", "Jordanian dinar", 3, [1, 5, 10, 20, 50]],
	["JPY", "Japanese yen", 0, [100, 500, 1000, 5000, 10000]],
	["KES", "Kenyan shilling", 2, [50, 100, 200, 500, 1000]],
	["KHR", "Cambodian riel", 0, [1000, 5000, 10000, 20000, 50000]],
	["KRW", "South Korean won", 0, [1000, 5000, 10000, 50000]],
	["KWD", "Kuwaiti dinar", 3, [1, 5, 10, 20]],
	["LKR", "Sri Lankan rupee", 2, [50, 100, 500, 1000, 5000]],
	["MAD", "Moroccan dirham", 2, [10, 20, 50, 100, 200]],
	["MVR", "Maldivian rufiyaa", 2, [10, 20, 50, 100, 500]],
	["MXN", "Mexican peso", 2, [20, 50, 100, 200, 500]],
	["MYR", "Malaysian ringgit", 2, [1, 5, 10, 20, 50, 100]],
	["NGN", "Nigerian naira", 2, [100, 200, 500, 1000]],
	["NOK", "Norwegian krone", 2, [50, 100, 200, 500]],
	["NPR", "Nepalese rupee", 2, [10, 20, 50, 100, 500, 1000]],
	["NZD", "New Zealand dollar", 2, [5, 10, 20, 50, 100]],
	["PEN", "Peruvian sol", 2, [5, 10, 20, 50, 100]],
	["PHP", "Philippine peso", 2, [20, 50, 100, 200, 500, 1000]],
	["PKR", "Pakistani rupee", 2, [50, 100, 500, 1000, 5000]],
	["PLN", "Polish złoty", 2, [10, 20, 50, 100, 200]],
	["QAR", "Qatari riyal", 2, [5, 10, 50, 100, 200, 500]],
	["RON", "Romanian leu", 2, [5, 10, 20, 50, 100, 200]],
	["SAR", "Saudi riyal", 2, [5, 10, 50, 100, 500]],
	["SEK", "Swedish krona", 2, [20, 50, 100, 200, 500]],
	["SGD", "Singapore dollar", 2, [2, 5, 10, 50, 100]],
	["THB", "Thai baht", 2, [20, 50, 100, 500, 1000]],
	["TRY", "Turkish lira", 2, [10, 20, 50, 100, 200]],
	["TWD", "New Taiwan dollar", 0, [50, 100, 500, 1000]],
	["TZS", "Tanzanian shilling", 0, [1000, 2000, 5000, 10000]],
	["UAH", "Ukrainian hryvnia", 2, [20, 50, 100, 200, 500, 1000]],
	["UGX", "Ugandan shilling", 0, [1000, 2000, 5000, 10000, 20000, 50000]],
	["USD", "US dollar", 2, [1, 5, 10, 20, 50, 100]],
	["VND", "Vietnamese dong", 0, [10000, 20000, 50000, 100000, 200000, 500000]],
	["XAF", "Central African franc", 0, [500, 1000, 2000, 5000, 10000]],
	["XOF", "West African franc", 0, [500, 1000, 2000, 5000, 10000]],
	["ZAR", "South African rand", 2, [10, 20, 50, 100, 200]],
];

export const CURRENCIES = Object.fromEntries(
	ROWS.map(([code, name, digits, notes]) => [code, { code, name, digits, notes }]),
);

const EURO_AREA = "AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK".split(" ");

/** The currency on offer for a region such as "GB", or null. A country's own begins with its code. */
export function currencyOfRegion(region) {
	if (EURO_AREA.includes(region)) return "EUR";
	return Object.keys(CURRENCIES).find((code) => code.slice(0, 2) === region) ?? null;
}
