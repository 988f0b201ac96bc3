/** An Ionicon in a tone. It is decoration: the control round it carries the label. */
import Ionicons from "@expo/vector-icons/Ionicons";
import { useTheme } from "../../hooks/useTheme.js";
import { inkOf } from "../../src/styles/buildTheme.js";

export default function Icon({ name, size = 20, tone = "secondary", style }) {
	const theme = useTheme();
	return <Ionicons aria-hidden name={name} size={size} color={inkOf(theme, tone)} style={style} />;
}
