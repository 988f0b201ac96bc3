/** Puts a sheet or a dialog over everything opened before it. */
import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useContext, useId, useLayoutEffect } from "react";
import { FormProvider, useFormContext } from "react-hook-form";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Portal } from "react-native-paper";
import TapShield from "./TapShield.jsx";
import useLayerStore, { InListContext, LayerContext } from "./useLayerStore.js";

function noteTouch({ nativeEvent }) {
	useLayerStore.getState().touch({ x: nativeEvent.pageX, y: nativeEvent.pageY });
	return false;
}

export default function Layer(props) {
	const layer = <StackedLayer {...props} />;
	// A list opened from within another would leave its scrolling to that one. A phone's Modal cuts
	// the tie by itself; in a browser, the layer is mounted beside the outer list instead.
	return useContext(InListContext) && Platform.OS === "web" ? <Portal>{layer}</Portal> : layer;
}

/**
 * Each layer is a Modal, except on iOS, which refuses to present a second one beside the first and
 * can strand a nested pair that closes at once. There, the lowest layer draws the others as guests.
 */
function StackedLayer({ label, onRequestClose, children }) {
	const id = useId();
	const depth = useLayerStore((state) => state.ids.indexOf(id));
	const covered = useLayerStore((state) => state.ids.at(-1) !== id);

	useLayoutEffect(() => {
		const { open, close } = useLayerStore.getState();
		// A keyboard left open by what is underneath would cover the new layer.
		Keyboard.dismiss();
		open(id);
		return () => close(id);
	}, [id]);

	if (depth < 0) return null;
	const content = (
		<View onStartShouldSetResponderCapture={noteTouch} style={styles.fill}>
			<LayerContext value={id}>{children}</LayerContext>
		</View>
	);
	if (depth > 0 && Platform.OS === "ios") return <Guest id={id}>{content}</Guest>;

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			supportedOrientations={["portrait", "landscape"]}
			aria-label={label}
			// Phones hide a covered window from screen readers by themselves.
			aria-hidden={covered && Platform.OS === "web"}
			onRequestClose={onRequestClose}
		>
			<GestureHandlerRootView style={styles.fill}>
				{content}
				{depth === 0 ? <Guests /> : null}
				<TapShield layer={id} />
			</GestureHandlerRootView>
		</Modal>
	);
}

/** Hands its content to the lowest layer, along with the screen and the form that it belongs to. */
function Guest({ id, children }) {
	const navigation = useContext(NavigationContext);
	const route = useContext(NavigationRouteContext);
	const form = useFormContext();

	useLayoutEffect(() => {
		const content = (
			<NavigationContext value={navigation}>
				<NavigationRouteContext value={route}>
					{form ? <FormProvider {...form}>{children}</FormProvider> : children}
				</NavigationRouteContext>
			</NavigationContext>
		);
		useLayerStore.getState().draw(id, content);
	}, [id, children, navigation, route, form]);

	return null;
}

function Guests() {
	const guests = useLayerStore((state) => state.guests);
	const ids = useLayerStore((state) => state.ids);

	return ids
		.slice(1)
		.filter((id) => guests[id])
		.map((id) => (
			<View key={id} accessibilityViewIsModal={id === ids.at(-1)} style={StyleSheet.absoluteFill}>
				{guests[id]}
				<TapShield layer={id} />
			</View>
		));
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
