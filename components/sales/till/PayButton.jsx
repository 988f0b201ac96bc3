/** The button that makes a sale. It sits out the end of a double tap that was meant for a sheet. */
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/index.js";
import useLayerStore from "../../ui/overlays/useLayerStore.js";

const DOUBLE_TAP = 300;

export default function PayButton({ disabled, style, ...rest }) {
	// Sheets keep their main buttons in one place, so a second tap on one lands on the next.
	const layers = useLayerStore((state) => state.ids);
	const [settled, setSettled] = useState(layers.length === 0 ? layers : null);
	useEffect(() => {
		const timer = setTimeout(() => setSettled(layers), DOUBLE_TAP);
		return () => clearTimeout(timer);
	}, [layers]);

	return (
		<Button
			large
			disabled={disabled || settled !== layers}
			style={[!disabled && styles.undimmed, style]}
			{...rest}
		/>
	);
}

const styles = StyleSheet.create({ undimmed: { opacity: 1 } });
