/** A phone running the production entry, over stand-ins for its native modules and its network. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { useLinkingURL } from "expo-linking";
import { format } from "node:util";
import { Dimensions } from "react-native";
import TabBar from "../../../components/navigation/TabBar.jsx";
import tokenStore from "../../../services/device/tokenStore.js";
import storage from "../../../services/storage.js";
import useSessionStore from "../../../src/stores/useSessionStore.js";
import useToastStore from "../../../src/stores/useToastStore.js";
import { disk } from "./asyncStorage.js";
import { nativeFaults } from "./nativeFaults.js";
import { API_URL, network } from "./network.js";

process.env.EXPO_PUBLIC_API_URL = API_URL;
process.env.EXPO_PUBLIC_PRIVACY_URL = "https://awning.test/privacy";
require("../../../index.js");
const [Root] = registerRootComponent.mock.lastCall;

/** What the entry hands to the app. */
export const { services } = Root().props;

export const TOKEN = "session-token";

/** Does something, lets the app finish what that starts, and checks what it then shows. */
export async function step(action) {
	await act(async () => void action());
	await act(() => jest.advanceTimersByTimeAsync(100));
	await act(() => jest.advanceTimersByTimeAsync(500));
	expect(nativeFaults(screen.toJSON())).toEqual([]);
}

/** The topmost control of that name, as a sheet may cover another. */
export const control = (name, role = "button") => screen.getAllByRole(role, { name }).at(-1);
export const tap = (name, role) => step(() => fireEvent.press(control(name, role)));
export const type = (label, text) =>
	step(() => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text));
export const open = (route, params) =>
	step(() => screen.UNSAFE_getByType(TabBar).props.navigation.navigate(route, params));

export function expectText(...texts) {
	for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function setWindow(width, height) {
	const size = { width, height, scale: 2, fontScale: 1 };
	Dimensions.set({ window: size, screen: size });
}

async function start() {
	render(<Root />);
	await step(() => {});
}

/** Opens the app signed out. Signing in then gives the stall's owner, changed by `account`. */
export async function launch(stall, account) {
	jest.setSystemTime(stall.now());
	network.server = stall.server;
	network.answers = {
		"POST /auth/code": {},
		"POST /auth/verify": { token: TOKEN, account: { ...stall.server.account, ...account } },
		"GET /account/invites": { invites: [] },
		"GET /plan": { plan: stall.records().business.plan },
	};
	await start();
}

export async function launchSignedIn(stall, account) {
	await launch(stall, account);
	await step(() => useSessionStore.getState().signIn({ email: "ana@example.com", code: "123456" }));
}

async function quit() {
	const { isLoaded, clear } = useSessionStore.getState();
	disk.isFull = false;
	if (isLoaded) await clear();
	useSessionStore.setState(useSessionStore.getInitialState());
	useToastStore.getState().dismiss();
	// A read waits for the store's writes, none of which may land after the app is gone.
	await useSessionStore.persist.rehydrate();
	await AsyncStorage.clear();
}

/** Kills the app and opens it again, with only what its storage and keychain held. */
export async function restart(whileClosed) {
	const stored = await storage.multiGet(await storage.getAllKeys());
	const token = await tokenStore.read();
	const { isFull } = disk;
	screen.unmount();
	await quit();
	await storage.multiSet(stored);
	disk.isFull = isFull;
	await tokenStore.write(token);
	whileClosed?.();
	await start();
}

let complaints;

beforeEach(() => {
	jest.useFakeTimers();
	setWindow(390, 844);
	useLinkingURL.mockReturnValue(null);
	Object.assign(network, { isDown: false, refusal: null, requests: [] });
	complaints = [];
	for (const level of ["error", "warn"]) {
		jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));
	}
});

/** Anything that the app logged and that no test takes from here fails that test. */
export const takeComplaints = () => complaints.splice(0);

afterEach(async () => {
	await quit();
	jest.clearAllTimers();
	expect(takeComplaints()).toEqual([]);
});
