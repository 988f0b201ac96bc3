/** Links to other screens in a header. They are icons alone where words would squeeze its title. */
import { useNavigation } from "@react-navigation/native";
import { Button, IconButton, Row, useTextWidth } from "../ui/index.js";

const ICON_AND_PADDING = 56;

/** Each link is `{ route, label, icon }`. `headerRight` is handed the `room`. */
export default function HeaderLinks({ links, room }) {
	const navigation = useNavigation();
	const { widthOf } = useTextWidth("strong");
	const needed = links.reduce((sum, { label }) => sum + widthOf(label) + ICON_AND_PADDING, 0);
	return (
		<Row gap="none">
			{links.map(({ route, ...face }) => {
				const open = () => navigation.navigate(route);
				return needed <= room ? (
					<Button key={route} compact variant="ghost" onPress={open} {...face} />
				) : (
					<IconButton key={route} tone="accent" onPress={open} {...face} />
				);
			})}
		</Row>
	);
}
