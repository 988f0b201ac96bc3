/** Shows that something is under way. */
import { ActivityIndicator } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";

export default function Spinner({ label = t("ui.loading"), tone = "accent", large, ...rest }) {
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
