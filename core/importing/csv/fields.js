/**
 * The fields of each kind of import, and the columns that mean them, by their meanings in `../words/`.
 *
 * `names` are in ranks, best first; two columns of one rank are for the owner to settle. A `hint` is
 * enough for a guess that the owner confirms, never for reading a file unasked. A required field
 * with `ifAbsent` can be answered with no column, which then has that meaning.
 */
import { phrase, translated } from "../../language/messages.js";
import { headerKeysOf } from "./headerKey.js";

const field = (key, label, ranks, more) =>
	translated({ field: key, label, required: true, names: ranks.map(headerKeysOf), ...more });
const optional = (key, label, ranks, more) =>
	field(key, label, ranks, { ...more, required: false });

const NAME_HINT = /^(?:name|nom|nama|item|produ[ckt]|arti[ck]|title)/;
const PRICE_HINT = /price|precio|preco|prix|preis|prezzo|prijs|harga|^rate$/;
const QTY_HINT = /qty|qtd|quanti|cantidad|jumlah|menge|anzahl/;

const category = optional(
	"category",
	phrase("common.category"),
	["category", "reportingCategory", "categories", "menuGroup", "salesCategory"],
	{ hint: /[ck]ategor|gro?up|section|seccion|secao|kelompok/ },
);
const variant = optional("variant", phrase("importing.field.variant"), ["variant", "size"], {
	hint: /^varia(?!ble|vel|bel)/,
});
const unit = optional("unit", phrase("importing.field.unit"), ["unit", "units measure"], {
	hint: /^(?:pack|purchase|recipe)unit$/,
});

export const FIELDS = {
	items: [
		field(
			"name",
			phrase("common.name"),
			["name productName", "item product menuItem dish", "menu"],
			{
				hint: NAME_HINT,
			},
		),
		field(
			"price",
			phrase("common.price"),
			["price", "sellingPrice unitPrice grossOrNetPrice", "value"],
			{
				hint: PRICE_HINT,
			},
		),
		category,
		variant,
	],
	sales: [
		field(
			"date",
			phrase("common.date"),
			["date", "businessDate", "saleDate", "day", "dateAndTime"],
			{
				hint: /date|fecha|^datad|tanggal/,
				ifAbsent: phrase("importing.field.noDate"),
			},
		),
		field(
			"product",
			phrase("common.product"),
			["productName", "product", "item menuItem", "dish", "name", "description", "menu"],
			{ hint: NAME_HINT },
		),
		field("qty", phrase("common.quantity"), ["qty", "qtySold", "unitsSold units", "qtyOrTotal"], {
			hint: QTY_HINT,
			ifAbsent: phrase("importing.field.noQuantity"),
		}),
		field(
			"total",
			phrase("common.total"),
			["total", "netSales", "sales totalPrice amount", "grossOrNetPrice", "qtyOrTotal"],
			{
				hint: /total|sales|amount|paid|importe|^valor$|montant|umsatz|betrag/,
				ifAbsent: phrase("importing.field.noTotal"),
			},
		),
		variant,
		category,
	],
	ingredients: [
		field("name", phrase("common.name"), ["ingredient", "name productName", "item product"], {
			hint: NAME_HINT,
		}),
		field(
			"price",
			phrase("importing.field.pricePaid"),
			["pricePaid", "price cost", "unitCost unitPrice pricePerUnit", "value"],
			{ hint: /price|cost|custo|precio|preco|prix|preis|harga/ },
		),
		optional(
			"qty",
			phrase("importing.field.quantityBought"),
			["packSize", "qty", "amount size weight qtyOrTotal"],
			{ hint: QTY_HINT },
		),
		unit,
		optional("stock", phrase("importing.field.stock"), ["stock"], {
			hint: /^stock(?!unit)|onhand/,
		}),
	],
	recipes: [
		field(
			"product",
			phrase("common.product"),
			["product", "recipe menuItem dish", "productName", "item name menu drink"],
			{ hint: /^(?:produ|rece|resep|rezept)/ },
		),
		field("ingredient", phrase("importing.field.ingredient"), ["ingredient", "component"], {
			hint: /ingred|materia|bahan/,
		}),
		field("qty", phrase("common.quantity"), ["qtyUsed", "qty", "amount weight qtyOrTotal"], {
			hint: QTY_HINT,
		}),
		unit,
		optional("yield", phrase("importing.field.yield"), ["yield", "servings"], {
			hint: /yield|rendi|por[cst]i/,
		}),
		variant,
		category,
	],
};

const byName = (extras) =>
	Object.fromEntries(
		Object.entries(extras).map(([key, meanings]) => [key, headerKeysOf(meanings)]),
	);

/** Columns that are read when a file has them, and never asked about. Several may share a meaning. */
export const EXTRAS = {
	items: byName({
		cost: "cost costPrice unitCost",
		available: "available",
		offSale: "offSale",
		archived: "archived",
		byWeight: "byWeight",
		asksPrice: "asksPrice",
		allergens: "allergens",
	}),
	sales: byName({
		status: "status",
		voided: "voided",
		type: "type",
		refundedQty: "refundedQty",
		cost: "estimatedCost",
		location: "location store",
	}),
	ingredients: byName({
		kind: "kind",
		total: "total totalCost totalPrice qtyOrTotal",
		stockUnit: "stockUnit",
		lowStockLevel: "lowStockLevel",
		location: "location",
	}),
	recipes: byName({ kind: "kind", ingredientKind: "ingredientKind" }),
};
