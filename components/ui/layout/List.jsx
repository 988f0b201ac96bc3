/** A virtualised list on the page's width rules, with its header, empty and loading states. */
import { useContext } from "react";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { SPACE } from "../../../constants/scales.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { ROW_GAPS } from "./rowGaps.jsx";
import Skeleton from "../states/Skeleton.jsx";
import Stack from "./Stack.jsx";
import { useListWindow } from "./useListWindow.js";
import { HeaderAsideContext, usePage } from "./usePage.js";

const ASIDE_WIDTH = 420;

export default function List(list) {
	const styles = useStyles(createStyles);
	const isHeaderAside = useContext(HeaderAsideContext);
	if (!isHeaderAside || !list.header) return <Rows {...list} />;
	return (
		<View style={styles.sideBySide}>
			<ScrollView style={styles.aside}>
				<Stack padding="lg">{list.header}</Stack>
			</ScrollView>
			<Rows {...list} fullWidth header={null} />
		</View>
	);
}

function Rows({
	data,
	renderItem,
	header,
	empty,
	footer,
	loading,
	grouped,
	gap = "sm",
	fullWidth,
	contentContainerStyle,
	windowSize: smallestWindow = 7,
	...rest
}) {
	const styles = useStyles(createStyles);
	const { column, insets } = usePage(fullWidth);
	const { windowSize, onListLayout, onHeaderLayout } = useListWindow(smallestWindow);

	const renderGrouped = (row) => (
		<View
			style={[
				styles.row,
				row.index === 0 && styles.first,
				row.index === data.length - 1 && styles.last,
			]}
		>
			{renderItem(row)}
		</View>
	);

	return (
		<FlatList
			data={data}
			renderItem={grouped ? renderGrouped : renderItem}
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			initialNumToRender={12}
			windowSize={windowSize}
			onLayout={onListLayout}
			style={styles.list}
			ItemSeparatorComponent={grouped ? null : ROW_GAPS[gap]}
			ListHeaderComponent={
				header ? (
					<Stack onLayout={onHeaderLayout} style={styles.header}>
						{header}
					</Stack>
				) : null
			}
			ListEmptyComponent={<View style={styles.fill}>{loading ? <Skeleton /> : empty}</View>}
			ListFooterComponent={footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
			columnWrapperStyle={rest.numColumns > 1 ? { gap: SPACE[gap] } : undefined}
			contentContainerStyle={[
				column,
				styles.fill,
				{ padding: SPACE.lg, paddingBottom: SPACE.lg + insets.bottom },
				contentContainerStyle,
			]}
			{...rest}
		/>
	);
}

const createStyles = ({ colors, radius, textScale }) =>
	StyleSheet.create({
		sideBySide: { flex: 1, flexDirection: "row" },
		aside: { flexGrow: 0, width: ASIDE_WIDTH * textScale, maxWidth: "50%" },
		list: { flex: 1 },
		fill: { flexGrow: 1 },
		header: { marginBottom: SPACE.md },
		footer: { marginTop: SPACE.md },
		row: {
			backgroundColor: colors.card,
			borderColor: colors.hairline,
			borderWidth: 1,
			borderTopWidth: 0,
			overflow: "hidden",
		},
		first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
		last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
	});
