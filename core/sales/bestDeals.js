/**
 * Which deals save a customer the most. Deals can compete for the same units, and taking the best
 * one first can then lose, so this is solved as an integer program. Its size doesn't grow with
 * quantities. Prices here are whole coins.
 */
import { solve } from "yalps";
import { groupBy } from "../base/groupBy.js";

// In cells of the solver's table. It bounds the wait for a huge cart under many overlapping deals.
const SEARCH_EFFORT = 2_000_000;

/** Lines that fit the same parts of the same deals differ only in price, so they are pooled. */
function poolsOf(lines, parts) {
	const fitting = lines
		.map((line) => ({ line, fits: parts.filter((part) => part.products.has(line.productId)) }))
		.filter(({ fits }) => fits.length > 0);
	return Array.from(
		groupBy(fitting, ({ fits }) => fits.map((part) => part.key).join()).values(),
		(members, index) => ({
			key: `pool ${index}`,
			parts: members[0].fits,
			lines: members.map(({ line }) => line).sort((a, b) => b.price - a.price),
		}),
	);
}

const flowKey = (pool, part) => `${pool.key} > ${part.key}`;

/** Units flow from each price of a pool, through the pool, to the parts of the deals that are used. */
function modelOf(deals, pools) {
	const constraints = new Map();
	const variables = new Map();
	for (const { key, price, parts } of deals) {
		for (const part of parts) constraints.set(part.key, { equal: 0 });
		variables.set(key, [
			["saving", -price],
			[key, 1],
			...parts.map((part) => [part.key, -part.qty]),
		]);
	}
	for (const pool of pools) {
		constraints.set(pool.key, { equal: 0 });
		for (const part of pool.parts) {
			variables.set(flowKey(pool, part), { [pool.key]: -1, [part.key]: 1 });
		}
		for (const [price, lines] of groupBy(pool.lines, (line) => line.price)) {
			const key = `${pool.key} @ ${price}`;
			constraints.set(key, { max: lines.reduce((count, { qty }) => count + qty, 0) });
			variables.set(key, { saving: price, [pool.key]: 1, [key]: 1 });
		}
	}
	return { direction: "maximize", objective: "saving", constraints, variables };
}

/**
 * A solution that needs no search: the best with fractions of deals, each rounded down in turn.
 * Each turn keeps only the variables that the last one used, which makes it a much smaller problem.
 */
function roundedDown(model, integers) {
	const solution = solve(model);
	const [key, times] =
		solution.variables.find(([name, value]) => integers.includes(name) && value % 1 !== 0) ?? [];
	if (!key) return solution;
	const constraints = new Map(model.constraints).set(key, { equal: Math.floor(times) });
	const others = integers.filter((other) => other !== key);
	const variables = new Map(solution.variables.map(([name]) => [name, model.variables.get(name)]));
	return roundedDown({ ...model, constraints, variables }, others);
}

function solveInWholeDeals(model, integers) {
	const maxIterations = Math.ceil(SEARCH_EFFORT / (model.constraints.size * model.variables.size));
	const searched = solve({ ...model, integers }, { maxIterations });
	if (searched.status === "optimal") return searched;
	const rounded = roundedDown(model, integers);
	return searched.result > rounded.result ? searched : rounded;
}

/** Takes the dearest `count` units that are `left` of a pool, as `{ line, qty }`. */
function* take(pool, count, left) {
	let wanted = count;
	for (const line of pool.lines) {
		const qty = Math.min(wanted, left.get(line));
		left.set(line, left.get(line) - qty);
		wanted -= qty;
		if (qty > 0) yield { line, qty };
	}
}

/**
 * For `lines` of `{ productId, price, qty }` and `deals` of `{ price, parts }`, gives each `deal`
 * to apply, how many `times`, and the units that it `takes`, as `{ line, qty }`.
 */
export function bestDeals(lines, deals) {
	const inCart = new Set(lines.map(({ productId }) => productId));
	const possible = deals
		.filter(({ parts }) => parts.every(({ productIds }) => productIds.some((id) => inCart.has(id))))
		.map((deal, index) => ({
			deal,
			key: `deal ${index}`,
			price: deal.price,
			parts: deal.parts.map(({ qty, productIds }, place) => ({
				key: `part ${index}.${place}`,
				qty,
				products: new Set(productIds),
			})),
		}));
	if (possible.length === 0) return [];
	const pools = poolsOf(
		lines,
		possible.flatMap(({ parts }) => parts),
	);
	const keys = possible.map(({ key }) => key);
	const values = new Map(solveInWholeDeals(modelOf(possible, pools), keys).variables);
	const valueOf = (key) => Math.round(values.get(key) ?? 0);
	const left = new Map(lines.map((line) => [line, line.qty]));
	return possible
		.filter(({ key }) => valueOf(key) > 0)
		.map(({ deal, key, parts }) => {
			const countFrom = (pool) =>
				parts.reduce((count, part) => count + valueOf(flowKey(pool, part)), 0);
			const takes = pools.flatMap((pool) => [...take(pool, countFrom(pool), left)]);
			return { deal, times: valueOf(key), takes };
		});
}
