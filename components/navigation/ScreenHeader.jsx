/** The header of a screen that opens over the tabs: back, its title, and its `headerRight`. */
import { useFocusEffect } from "@react-navigation/native";
import useToastStore from "../../src/stores/useToastStore.js";
import { IconButton, Text } from "../ui/index.js";
import HeaderBar from "./HeaderBar.jsx";

const countBack = (step) =>
	useToastStore.setState(({ backButtons }) => ({ backButtons: backButtons + step }));

function keepBackInView() {
	countBack(1);
	return () => countBack(-1);
}

export default function ScreenHeader({ navigation, options }) {
	useFocusEffect(keepBackInView);
	return (
		<HeaderBar>
			<IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
			<Text role="heading" aria-level={1} variant="title" lines={1} grow>
				{options.title}
			</Text>
			{options.headerRight?.()}
		</HeaderBar>
	);
}
