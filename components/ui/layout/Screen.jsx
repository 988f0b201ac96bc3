/** A page: its ground, width, scrolling, fixed footer, and room for the keyboard and home bar. */
import { useRef, useState } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { KEY_ROLE } from "../../../constants/keyRoles.js";
import { SPACE } from "../../../constants/scales.js";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { ClearsHomeBarContext, HeaderAsideContext, usePage } from "./usePage.js";

export default function Screen({
	scroll = true,
	gap = scroll ? "lg" : "none",
	fullWidth,
	spread,
	aside,
	headerless,
	centered,
	footer,
	children,
}) {
	const styles = useStyles(createStyles);
	const hasAside = useLayout().isLaptop && Boolean(aside);
	const { column, insets } = usePage(fullWidth, spread || hasAside);
	const page = useRef(null);
	// The keyboard's place is given in the window, and a header pushes the page down it.
	const [pageTop, setPageTop] = useState(0);

	const padding = scroll ? SPACE.lg : 0;
	const edges = {
		paddingTop: headerless ? insets.top : 0,
		paddingLeft: insets.left,
		paddingRight: insets.right,
	};
	const body = [
		column,
		centered && styles.centered,
		{ gap: SPACE[gap], padding, paddingBottom: padding + (footer ? 0 : insets.bottom) },
	];

	return (
		<View
			ref={page}
			onLayout={() => page.current?.measureInWindow((_left, top) => setPageTop(top))}
			style={[styles.page, edges]}
		>
			<KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={pageTop} style={styles.fill}>
				<ClearsHomeBarContext value>
					{scroll ? (
						<ScrollView
							tabIndex={0}
							keyboardShouldPersistTaps="handled"
							contentContainerStyle={[styles.scrolled, body]}
						>
							{children}
						</ScrollView>
					) : (
						<View style={[styles.fill, body]}>
							<HeaderAsideContext value={hasAside}>{children}</HeaderAsideContext>
						</View>
					)}
				</ClearsHomeBarContext>
				{footer ? (
					<View style={[styles.footerBar, { paddingBottom: insets.bottom }]}>
						<View dataSet={KEY_ROLE.footer} style={[column, styles.footer]}>
							{footer}
						</View>
					</View>
				) : null}
			</KeyboardAvoidingView>
		</View>
	);
}

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		page: { flex: 1, backgroundColor: colors.page },
		fill: { flex: 1 },
		scrolled: { flexGrow: 1 },
		centered: { justifyContent: "center" },
		footerBar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.hairline },
		footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
	});
