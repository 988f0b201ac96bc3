/** Draws a sheet or a dialog in the root's portal host, over everything opened before it. */
import {
	NavigationContainerRefContext,
	NavigationContext,
	NavigationRouteContext,
} from "@react-navigation/native";
import { QueryClientContext } from "@tanstack/react-query";
import { useContext, useId, useLayoutEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useBackKey } from "./useBackKey.js";
import { useKeyboardFocus } from "./useKeyboardFocus.js";
import useLayerStore, { LayerContext, LayerGateContext, useIsTopmost } from "./useLayerStore.js";

export default function Layer(frame) {
	const id = useId();
	const gate = useContext(LayerGateContext);
	// The host is above these providers, so their values are carried over to it.
	const queries = useContext(QueryClientContext);
	const container = useContext(NavigationContainerRefContext);
	const navigation = useContext(NavigationContext);
	const route = useContext(NavigationRouteContext);

	useLayoutEffect(() => {
		const { open, close } = useLayerStore.getState();
		// A keyboard left open by what is underneath would cover the new layer.
		Keyboard.dismiss();
		open(id);
		return () => close(id);
	}, [id]);

	return (
		<Portal>
			{gate(
				<QueryClientContext value={queries}>
					<NavigationContainerRefContext value={container}>
						<NavigationContext value={navigation}>
							<NavigationRouteContext value={route}>
								<LayerContext value={id}>
									<Frame {...frame} />
								</LayerContext>
							</NavigationRouteContext>
						</NavigationContext>
					</NavigationContainerRefContext>
				</QueryClientContext>,
			)}
		</Portal>
	);
}

function Frame({ label, onRequestClose, children }) {
	const frame = useRef(null);
	const isTopmost = useIsTopmost();
	useBackKey(frame, isTopmost, onRequestClose);
	useKeyboardFocus(frame, isTopmost);

	return (
		<View
			ref={frame}
			role="dialog"
			aria-label={label}
			aria-hidden={!isTopmost}
			inert={!isTopmost}
			tabIndex={-1}
			collapsable={false}
			style={styles.frame}
		>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({ frame: { flex: 1, outlineStyle: "solid", outlineWidth: 0 } });
