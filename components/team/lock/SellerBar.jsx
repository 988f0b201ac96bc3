/** The names that sellers tap on a locked phone. With no staff here today, there is no bar. */
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { useSellers } from "../../../hooks/team/useSellers.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { ChipGroup } from "../../ui/index.js";

export default function SellerBar({ locationId }) {
	const styles = useStyles(createStyles);
	const { sellers, sellerId, choose } = useSellers(locationId);
	if (sellers.length < 2) return null;
	const options = sellers.map(({ id, name }) => ({
		value: id,
		label: name,
		icon: id === sellerId ? "person" : "person-outline",
	}));
	return (
		<View style={styles.bar}>
			<ChipGroup
				label={t("team.lock.whoSells")}
				options={options}
				value={sellerId}
				onChange={choose}
			/>
		</View>
	);
}

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		bar: {
			paddingHorizontal: space.lg,
			paddingVertical: space.xs,
			borderBottomWidth: 1,
			borderColor: colors.hairline,
			backgroundColor: colors.card,
		},
	});
