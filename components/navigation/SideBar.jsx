/** A laptop's way round, beside every screen: the tabs, then links to the most used screens. */
import { ScrollView, StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/theme/useStyles.js";
import { BrandMark, Divider, Icon, Row, Text, Touchable } from "../ui/index.js";

function Entry({ route: { title, icon }, isCurrent, ...rest }) {
	const styles = useStyles(createStyles);
	const tone = isCurrent ? "accent" : "secondary";
	return (
		<Touchable label={title} style={[styles.entry, isCurrent && styles.current]} {...rest}>
			<Icon name={isCurrent ? icon : `${icon}-outline`} size={20} tone={tone} />
			<Text variant="strong" tone={tone} lines={1} grow>
				{title}
			</Text>
		</Touchable>
	);
}

export default function SideBar({ width, tabs, links, current, onTab, onLink }) {
	const styles = useStyles(createStyles);
	return (
		<View role="navigation" style={[styles.bar, { width }]}>
			<Row style={styles.brand}>
				<BrandMark size={28} />
				<Text variant="brand">Awning</Text>
			</Row>
			<ScrollView contentContainerStyle={styles.entries}>
				<View role="tablist" aria-orientation="vertical">
					{tabs.map((tab) => (
						<Entry
							key={tab.name}
							role="tab"
							route={tab}
							isCurrent={tab.name === current}
							aria-selected={tab.name === current}
							onPress={() => onTab(tab.name)}
						/>
					))}
				</View>
				{links.length > 0 ? <Divider /> : null}
				<View>
					{links.map((link) => (
						<Entry
							key={link.name}
							route={link}
							isCurrent={link.name === current}
							aria-current={link.name === current ? "page" : undefined}
							onPress={() => onLink(link.name)}
						/>
					))}
				</View>
			</ScrollView>
		</View>
	);
}

const createStyles = ({ colors, radius, size, space }) =>
	StyleSheet.create({
		bar: { backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.hairline },
		brand: { minHeight: size.selling, paddingHorizontal: space.xl },
		entries: { gap: space.sm, padding: space.sm },
		entry: {
			flexDirection: "row",
			alignItems: "center",
			gap: space.md,
			minHeight: size.target,
			paddingHorizontal: space.md,
			borderRadius: radius.md,
		},
		current: { backgroundColor: colors.accentTint },
	});
