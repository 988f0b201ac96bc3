/** Shows that something is under way. */
import { ActivityIndicator } from "react-native";
import { useTheme } from "../../../hooks/theme/useTheme.js";

export default function Spinner({ label = "Loading", tone = "accent", large, ...rest }) {
	const theme = useTheme();
	return (
		<ActivityIndicator
			aria-label={label}
			color={theme.inks[tone]}
			size={large ? "large" : "small"}
			{...rest}
		/>
	);
}
