/** Puts the side bar beside the screens when the window has room for it. */
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import SideBar from "../components/navigation/SideBar.jsx";
import { useIsLocked, useMember } from "../hooks/account/useBusiness.js";
import { useLayout } from "../hooks/theme/useLayout.js";
import routes, { openTo } from "./routes/index.js";
import { LOCKED_TABS, SIDE_BAR_ICONS, TABS } from "./routes/tabs.js";

const allLinks = () =>
	Object.entries(SIDE_BAR_ICONS).map(([name, icon]) => ({
		...routes.find((route) => route.name === name),
		icon,
	}));

function Bar({ width, state, navigation, onChosen }) {
	const member = useMember();
	const isLocked = useIsLocked();
	const tabs = openTo(member, isLocked ? LOCKED_TABS : TABS);
	const links = isLocked ? [] : openTo(member, allLinks());
	const openLink = state.routes.findLast(({ name }) => name in SIDE_BAR_ICONS);
	const tabState = state.routes[0].state;
	const openTab = tabs.find(({ name }) => name === tabState?.routes[tabState.index ?? 0].name);

	function showTab(screen) {
		navigation.popTo("Tabs", { screen });
		onChosen();
	}

	function showLink(name) {
		navigation.navigate(name, undefined, { pop: true });
		onChosen();
	}

	return (
		<SideBar
			width={width}
			tabs={tabs}
			links={links}
			current={(openLink ?? openTab ?? tabs[0]).name}
			onTab={showTab}
			onLink={showLink}
		/>
	);
}

export default function SideBarFrame({ state, navigation, children }) {
	const { sideBarWidth } = useLayout();
	const main = useRef(null);
	// The next Tab then goes into the screen, and not on down the bar.
	const focusScreen = () => main.current.focus();
	return (
		<View style={styles.frame}>
			{sideBarWidth > 0 ? (
				<Bar width={sideBarWidth} state={state} navigation={navigation} onChosen={focusScreen} />
			) : null}
			<View ref={main} role="main" tabIndex={-1} style={styles.main}>
				{children}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: "row" }, main: { flex: 1 } });
