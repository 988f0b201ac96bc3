/** Summaries in columns, figure by figure. */
import { StyleSheet, View } from "react-native";
import { phrase, translated } from "@awning/core/language/messages.js";
import { ratiosOf } from "@awning/core/reports/profit.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import { Text, useTextWidth } from "../../ui/index.js";

/** Each is a label, a figure and its format. One that the summaries lack is left out. */
const ROWS = translated([
	[phrase("reports.figure.days"), "days", "number"],
	[phrase("common.sales"), "sales", "money"],
	[phrase("common.orders"), "orders", "number"],
	[phrase("reports.figure.averageOrder"), "averageOrder", "money"],
	[phrase("reports.figure.cogs"), "cogs", "money"],
	[phrase("common.expenses"), "expenses", "money"],
	[phrase("ui.ledger.fees"), "fees", "money"],
	[phrase("ui.ledger.writtenOff"), "writtenOff", "money"],
	[phrase("reports.figure.depositsKept"), "depositsKept", "money"],
	[phrase("reports.figure.estimatedProfit"), "profit", "money"],
	[phrase("reports.figure.dailyProfit"), "dailyProfit", "money"],
	[phrase("reports.figure.netMargin"), "netMargin", "percent"],
]);

const HIDDEN_AT_ZERO = ["fees", "writtenOff", "depositsKept"];
const FITS_BESIDE_LABEL = 11;

/** Columns are `{ id, title, summary }`. */
export default function SideBySide({ label, columns }) {
	const styles = useStyles(createStyles);
	const format = useFormat();
	const { currency } = useBusiness();
	const { wide, width } = useLayout();
	const { space, textScale } = useTheme();
	const { widestWord } = useTextWidth("caption");
	const isLong = ({ summary }) =>
		format.money(summary.sales).length * textScale > FITS_BESIDE_LABEL;
	// A third of what the page's gutters, the card's padding and the gaps leave.
	const labelRoom = (width - 4 * space.lg - 2 * space.sm) / 3;
	const hasLongWord = widestWord(ROWS.map(([name]) => name)) > labelRoom;
	// Where a phone has no room for a label beside its figures, it goes above them.
	const isStacked = !wide && (columns.length > 2 || columns.some(isLong) || hasLongWord);
	const align = isStacked ? "left" : "right";
	const figures = columns.map(({ id, summary }) => ({
		id,
		...summary,
		...ratiosOf(summary, currency),
	}));
	const isShown = (key) =>
		HIDDEN_AT_ZERO.includes(key)
			? figures.some((column) => Number(column[key]))
			: key in figures[0];
	function cell(column, key, kind) {
		const value = column[key];
		const tone = (value < 0 && "error") || (key === "profit" ? "accent" : "text");
		return (
			<View key={column.id} role="cell" style={styles.cell}>
				<Text variant="strong" align={align} tone={tone} fit>
					{value === null ? "–" : format[kind](value)}
				</Text>
			</View>
		);
	}
	return (
		<View role="table" aria-label={label}>
			<View role="row" style={[styles.row, styles.head]}>
				<View role="cell" style={isStacked ? styles.above : styles.cell} />
				{columns.map(({ id, title }) => (
					<View key={id} role="columnheader" style={styles.cell}>
						<Text variant="label" tone="secondary" align={align} lines={3}>
							{title}
						</Text>
					</View>
				))}
			</View>
			{ROWS.filter(([, key]) => isShown(key)).map(([name, key, kind]) => (
				<View key={key} accessible role="row" style={styles.row}>
					<View role="rowheader" style={isStacked ? styles.above : styles.cell}>
						<Text variant="caption" tone="secondary">
							{name}
						</Text>
					</View>
					{figures.map((column) => cell(column, key, kind))}
				</View>
			))}
		</View>
	);
}

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			flexWrap: "wrap",
			columnGap: space.sm,
			paddingVertical: space.sm,
			borderTopWidth: 1,
			borderColor: colors.hairline,
		},
		head: { alignItems: "flex-end", borderTopWidth: 0 },
		cell: { flex: 1 },
		above: { width: "100%" },
	});
