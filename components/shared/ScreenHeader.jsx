/** The header of a screen that opens over the tabs: back, its title, and its `headerRight`. */
import { IconButton, Text } from "../ui/index.js";
import HeaderBar from "./HeaderBar.jsx";

export default function ScreenHeader({ navigation, options }) {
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
