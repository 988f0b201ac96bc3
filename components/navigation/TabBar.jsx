/** The bar of bottom tabs, which grows with the text size. */
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/theme/useStyles.js";
import { Icon, Text, Touchable } from "../ui/index.js";

export default function TabBar({ tabs, state, navigation, insets }) {
	const styles = useStyles(createStyles);
	return (
		<View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
			{state.routes.map(({ key, name }, index) => {
				const isCurrent = index === state.index;
				const { title, icon } = tabs.find((tab) => tab.name === name);
				const tone = isCurrent ? "accent" : "secondary";
				return (
					<Touchable
						key={key}
						role="tab"
						label={title}
						aria-selected={isCurrent}
						onPress={() => navigation.navigate(name)}
						style={styles.tab}
					>
						<Icon name={isCurrent ? icon : `${icon}-outline`} size={22} tone={tone} />
						<Text variant="tiny" tone={tone} lines={1}>
							{title}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}

const createStyles = ({ colors, size, space }) =>
	StyleSheet.create({
		bar: {
			flexDirection: "row",
			justifyContent: "center",
			backgroundColor: colors.card,
			borderTopWidth: 1,
			borderColor: colors.hairline,
		},
		tab: {
			flex: 1,
			maxWidth: 140,
			minHeight: size.selling,
			alignItems: "center",
			justifyContent: "center",
			gap: 2,
			paddingVertical: space.xs,
		},
	});
