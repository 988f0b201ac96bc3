/** The scales that every size in the app is picked from. */
export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADIUS = { sm: 6, md: 10, lg: 14, xl: 18, sheet: 20, xxl: 24, pill: 999 };

export const FONT_SIZE = { xs: 11, sm: 13, md: 15, lg: 17, xl: 20, xxl: 24, xxxl: 30, hero: 36 };

/** What each choice of text size multiplies the type scale by. */
export const TEXT_SCALE = { normal: 1, large: 1.15, largest: 1.3 };

export const SIZE = {
	target: 44,
	control: 48,
	selling: 56,
	sheet: 520,
	page: 720,
	spread: 1120,
	laptopSpread: 1400,
	sideBar: 220,
	wideFrom: 600,
	laptopFrom: 1100,
};
