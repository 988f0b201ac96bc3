/** Each screen's address in a browser, made from the route tables: `CashUp` is `/app/cash-up`. */
import { findFocusedRoute, getPathFromState, getStateFromPath } from "@react-navigation/native";
import routes from "./routes/index.js";
import { LOCKED_TABS, TABS } from "./routes/tabs.js";

export const START = "/app";

function pathOf({ name, idParam }) {
	const words = name.replace(/\B[A-Z]/g, "-$&").toLowerCase();
	return idParam ? `${words}/:${idParam}` : words;
}

const pathsOf = (table) => Object.fromEntries(table.map((route) => [route.name, pathOf(route)]));

const config = {
	path: START,
	// Puts the tabs under a screen that is opened by its address, so that it has a way back.
	initialRouteName: "Tabs",
	screens: { Tabs: { screens: pathsOf([...TABS, ...LOCKED_TABS]) }, ...pathsOf(routes) },
};

/** A query gives null for a bare name and a list for a repeated one. Screens expect only text. */
function withTextParams({ path: _typed, params = {}, ...route }) {
	const texts = Object.entries(params).filter(([, value]) => typeof value === "string");
	return { ...route, params: Object.fromEntries(texts), state: route.state && tidied(route.state) };
}

const tidied = (state) => ({ ...state, routes: state.routes.map(withTextParams) });

function stateAt(address) {
	const state = getStateFromPath(address, config);
	return state && tidied(state);
}

export const linking = { config, getStateFromPath: stateAt };

export const addressOf = (state) => getPathFromState(state, config);

/** Whether `address` asked for something other than the screen called `name`. */
export function asksForAnother(address, name) {
	const state = stateAt(address);
	return state ? findFocusedRoute(state).name !== name : /^\/app\/[^?]/.test(address);
}
