/** An Ionicon in a tone. It is decoration: the control round it carries the label. */
import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { useTheme } from "../../../hooks/theme/useTheme.js";

function Icon({ name, size = 20, tone = "secondary", style }) {
	const { inks } = useTheme();
	return <Ionicons aria-hidden name={name} size={size} color={inks[tone]} style={style} />;
}

export default memo(Icon);
