/** The menu and the market dates, on the customer's page. */
import { isPositive, isZero } from "@awning/core/base/decimal.js";
import { ALLERGEN_NAMES } from "@awning/core/catalogue/allergens.js";
import { html } from "../html.js";

function allergenWords({ found, isChecked }, { t }) {
	if (found.length === 0) {
		return isChecked ? t("customerPage.noAllergens") : t("customerPage.allergensUnchecked");
	}
	const allergens = found.map((key) => ALLERGEN_NAMES[key]);
	return isChecked
		? t("customerPage.contains", { allergens })
		: t("customerPage.containsAtLeast", { allergens });
}

const allergenLine = (allergens, reader) =>
	allergens && html`<p class="allergens">${allergenWords(allergens, reader)}</p>`;

const addsNone = (allergens) => allergens?.isChecked && allergens.found.length === 0;

const priceOrSoldOut = ({ isSoldOut }, price, { t }) =>
	isSoldOut ? html`<b class="out">${t("common.soldOut")}</b>` : html`<b>${price}</b>`;

function optionGroup({ name, options }, { money, reader }) {
	const extra = (price) => !isZero(price) && `${isPositive(price) ? "+" : ""}${money(price)}`;
	const row = (option) =>
		html`<li>
			<p class="priced">
				<bdi>${option.name}</bdi>${priceOrSoldOut(option, extra(option.price), reader)}
			</p>
			${!addsNone(option.allergens) && allergenLine(option.allergens, reader)}
		</li>`;
	return html`<h4 dir="auto">${name}</h4>
		<ul>
			${options.map(row)}
		</ul>`;
}

function productRow(product, context) {
	const { money, photoUrl, reader } = context;
	const { t } = reader;
	const { name, photoId, weightUnit: unit, isSoldOut } = product;
	function priceOf({ price }) {
		if (price === null) return t("customerPage.askPrice");
		return unit ? `${money(price)}/${unit}` : money(price);
	}
	const nameOf = (variant) => variant.name ?? t("menu.variant.standard");
	const variantRow = (variant) =>
		html`<p class="priced hint">
			<bdi>${nameOf(variant)}</bdi>${priceOrSoldOut(variant, priceOf(variant), reader)}
		</p>`;
	const options =
		product.groups.length > 0 &&
		html`<details>
			<summary>${t("customerPage.options")}</summary>
			${product.groups.map((group) => optionGroup(group, context))}
		</details>`;
	return html`<li class="dish ${isSoldOut && "gone"}">
		${photoId && html`<img src="${photoUrl(photoId)}" alt="" loading="lazy" />`}
		<div>
			<p class="priced"><bdi>${name}</bdi>${priceOrSoldOut(product, priceOf(product), reader)}</p>
			${!isSoldOut && product.variants.map(variantRow)}${allergenLine(product.allergens, reader)}${!isSoldOut && options}
		</div>
	</li>`;
}

const dateRow = ({ name, startDate, endDate }, reader) =>
	html`<li>
		<p class="priced"><bdi>${name}</bdi></p>
		<p class="hint">${reader.days(startDate, endDate)}</p>
	</li>`;

export function menuHtml({ menu, photos }, key, reader) {
	const { t } = reader;
	const context = {
		reader,
		money: (amount) => reader.money(amount, menu.currency),
		photoUrl: (id) => `${key}/photos/${encodeURIComponent(id)}?v=${photos.get(id)}`,
	};
	const unnamed =
		menu.shelves.length > 1 ? t("customerPage.otherDishes") : t("customerPage.onSaleToday");
	const shelf = ({ name, products }) =>
		html`<h3 dir="auto">${name || unnamed}</h3>
			<ul class="card rows">
				${products.map((product) => productRow(product, context))}
			</ul>`;
	const showsAllergens = Boolean(menu.shelves[0]?.products[0].allergens);
	return html`${[
		menu.shelves.map(shelf),
		menu.shelves.length === 0 && html`<p class="card hint">${t("customerPage.emptyMenu")}</p>`,
		menu.addsTax && html`<p class="hint">${t("customerPage.taxAdded")}</p>`,
		showsAllergens && html`<p class="hint">${t("customerPage.allergyAdvice")}</p>`,
		menu.dates.length > 0 &&
			html`<h3>${t("customerPage.nextDates")}</h3>
				<ul class="card rows">
					${menu.dates.map((date) => dateRow(date, reader))}
				</ul>`,
	]}`;
}
