/** The header of a screen that opens over the tabs: back, its title, and its `headerRight`. */
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { SIZE, SPACE } from "../../constants/scales.js";
import { useLayout } from "../../hooks/theme/useLayout.js";
import useToastStore from "../../src/stores/useToastStore.js";
import { forgetTap, IconButton, Text, useTextWidth } from "../ui/index.js";
import HeaderBar from "./HeaderBar.jsx";

function keepInView(header) {
	useToastStore.setState({ header });
	// The next screen's header may have taken over by then.
	return () =>
		useToastStore.setState((state) => (state.header === header ? { header: null } : state));
}

export default function ScreenHeader({ navigation, options }) {
	const { width } = useLayout();
	const { widestWord } = useTextWidth("title");
	const room = width - SIZE.target - SPACE.lg - widestWord([options.title]);
	const action = options.headerRight?.({ room });
	const [measuredWidth, setMeasuredWidth] = useState(0);
	const actionWidth = action ? measuredWidth : 0;
	useFocusEffect(useCallback(() => keepInView({ actionWidth }), [actionWidth]));

	function goBack() {
		// Two quick taps on Back are meant.
		forgetTap();
		navigation.goBack();
	}

	return (
		<HeaderBar>
			<IconButton icon="arrow-back" label={t("common.back")} onPress={goBack} />
			<Text role="heading" aria-level={1} variant="title" lines={2} grow>
				{options.title}
			</Text>
			{action ? (
				<View onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}>
					{action}
				</View>
			) : null}
		</HeaderBar>
	);
}
