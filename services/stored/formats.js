/** The format of everything that a phone stores, and how an earlier release's values are read. */
import { nameKey } from "@awning/core/base/fold.js";
import { sumFigures } from "@awning/core/records/tally.js";
import { PLAIN_CHECKOUT } from "@awning/core/team/business.js";

/** By kind, what a record in a 1.0.0 local copy takes for the fields added since, until a pull. */
const ADDED_IN_FORMAT_2 = {
	business: { categories: [], ...PLAIN_CHECKOUT },
	cashEntry: { salesAfter: null, backdated: false, log: [] },
	location: { skipsQueue: false, showsPage: false, pageKey: null },
	product: {
		taxRateId: null,
		asksPrice: false,
		skipsQueue: false,
		weightUnit: null,
		defaultVariantId: null,
		position: null,
		soldOutMarks: [],
		allergens: null,
		contains: null,
	},
	order: { payments: null, balance: "0", writtenOff: "0", eatIn: null },
};

/** A 1.0.0 till total has its sales and refunds only by method. */
function withOwnSales({ figures, ...total }) {
	const { sales, refunds } = sumFigures(Object.values(figures.methods ?? {}));
	const hasThem = ["sales", "refunds", "owed"].some((key) => key in figures);
	return { ...total, figures: hasThem ? figures : sumFigures([figures, { sales, refunds }]) };
}

const inFormat2 = (kind, record) =>
	kind === "tillTotal" ? withOwnSales(record) : { ...ADDED_IN_FORMAT_2[kind], ...record };

/**
 * By the name of a value or store, the steps that bring it up to date: the first turns format 1
 * into format 2, and so on. Adding a step raises the format. Never edit a released one.
 */
const MIGRATIONS = {
	copy: [
		({ lean, records, ...copy }) => ({
			...copy,
			hasPast: !lean,
			hasToday: true,
			records: records.map(([kind, record]) => [kind, inFormat2(kind, record)]),
		}),
	],
	command: [],
	sent: [],
	setback: [],
	notes: [],
	photo: [],
	session: [],
	appearance: [],
	chime: [],
	counter: [],
	seller: [],
	lineNotes: [],
	counts: [],
	location: [],
	firstSteps: [],
	scan: [],
	purchase: [],
	printer: [],
	printing: [],
	matches: [({ matches }) => ({ matches: matches.map(([name, id]) => [nameKey(name), id]) })],
};

const stepsOf = (name) => MIGRATIONS[name] ?? [];

export const formatOf = (name) => stepsOf(name).length + 1;

/** A value that was stored in `format`, as this release would have stored it. */
export const migrate = (name, value, format) =>
	stepsOf(name)
		.slice(format - 1)
		.reduce((older, step) => step(older), value);
