/** Holds the screens, and draws every sheet, dialog and toast over them. */
import { Platform, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import DialogHost from "./DialogHost.jsx";
import TapShield from "./TapShield.jsx";
import Toaster from "./Toaster.jsx";
import { noteFocus } from "./useKeyboardFocus.js";
import { useIsTopmost } from "./useLayerStore.js";
import { noteTap } from "./useTapStore.js";

const OUT_OF_REACH = Platform.select({ web: { inert: true }, default: { "aria-hidden": true } });

function noteTouch({ nativeEvent }) {
	noteTap({ x: nativeEvent.pageX, y: nativeEvent.pageY });
	return false;
}

/** Under a layer, neither a screen reader nor a keyboard can reach the screens. */
function Screens({ children }) {
	const isCovered = !useIsTopmost();
	return (
		<View collapsable={false} style={styles.fill} {...(isCovered && OUT_OF_REACH)}>
			{children}
		</View>
	);
}

export default function LayerHost({ children }) {
	return (
		<>
			<View onStartShouldSetResponderCapture={noteTouch} onFocus={noteFocus} style={styles.fill}>
				<Portal.Host>
					<Screens>{children}</Screens>
					<DialogHost />
				</Portal.Host>
			</View>
			<Toaster />
			<TapShield />
		</>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
