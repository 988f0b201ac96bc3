/** How rows on their way in are put into words. */
import { t } from "@awning/core/language/messages.js";
import { dotted } from "../../utils/format.js";

const VARIANTS_SHOWN = 4;

/** The category, and under it "Small $2.50 · Large $3.50". */
export function describeRow({ category, variants }, format) {
	const shown = variants.slice(0, VARIANTS_SHOWN);
	const sizes = dotted([
		...shown.map(({ name, price }) => `${name}\u00a0${format.money(price)}`),
		variants.length > shown.length &&
			t("importing.preview.more", { count: variants.length - shown.length }),
	]);
	return [category, sizes].filter(Boolean).join("\n");
}
