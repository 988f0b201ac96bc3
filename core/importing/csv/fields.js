/**
 * The fields of each kind of import, and the column names that mean them, as `headerKey` spells them.
 *
 * `names` are in ranks, best first; two columns of one rank are for the owner to settle. A `hint` is
 * enough for a guess that the owner confirms, never for reading a file unasked. A required field
 * with `ifAbsent` can be answered with no column, which then has that meaning.
 */
const words = (text) => text.trim().split(/\s+/);

const field = (key, label, ranks, more) => ({
	field: key,
	label,
	required: true,
	names: ranks.map(words),
	...more,
});
const optional = (key, label, ranks, more) =>
	field(key, label, ranks, { ...more, required: false });

const NAME_HINT = /^(?:name|nom|nama|item|produ[ck]|arti[ck]|title)/;
const PRICE_HINT = /price|precio|preco|prix|preis|prezzo|prijs|harga|^rate$/;
const QTY_HINT = /qty|quanti|cantidad|menge|anzahl/;
const QTY =
	"qty quantity cantidad quantidade quantite quantita menge anzahl aantal antal kuantitas";
const INGREDIENT =
	"ingredient ingredients ingredientname material rawmaterial ingrediente zutat bahan namabahan";
const LOCATION = "location store tienda loja";

const category = optional(
	"category",
	"Category",
	[
		"category categoryname",
		"reportingcategory",
		"categories productcategory categoria categorie kategorie kategori",
		"menugroup",
		"salescategory",
	],
	{ hint: /[ck]ategor|group|section/ },
);
const variant = optional(
	"variant",
	"Variant",
	[
		"variant variantname variation variations variationname itemvariation pricepointname variante varian",
		"size",
	],
	{ hint: /^varia(?!ble)/ },
);
const unit = optional(
	"unit",
	"Unit",
	["unit uom unitofmeasure unidad unidade unite einheit satuan", "units measure"],
	{ hint: /^(?:pack|purchase|recipe)unit$/ },
);

export const FIELDS = {
	items: [
		field("name", "Name", ["name itemname productname", "item product menuitem dish"], {
			hint: NAME_HINT,
		}),
		field(
			"price",
			"Price",
			["price", "defaultprice sellingprice retailprice salesprice unitprice pricegross pricenet"],
			{ hint: PRICE_HINT },
		),
		category,
		variant,
	],
	sales: [
		field(
			"date",
			"Date",
			[
				"date",
				"businessdate",
				"saledate salesdate orderdate",
				"day fecha data datum tanggal transactiondate",
				"datetime timestamp sentdate",
			],
			{ hint: /date|fecha|tanggal/, ifAbsent: "None: it is all one day" },
		),
		field(
			"product",
			"Product",
			[
				"productname itemname",
				"product",
				"item menuitem itemopenitem",
				"name",
				"articulo artigo article articolo artikel barang producto produto produit produkt namn",
				"description beschreibung descripcion descrizione",
			],
			{ hint: NAME_HINT },
		),
		field(
			"qty",
			"Quantity",
			[
				QTY,
				"qtysold quantitysold itemssold itemqty articulosvendidos itensvendidos articlesvendus",
				"unitssold units",
			],
			{ hint: QTY_HINT, ifAbsent: "None: each row is one sale" },
		),
		field(
			"total",
			"Total",
			[
				"total",
				`netsales netprice netamount netitemamt finalprice slutpris ventasnetas vendasliquidas ventesnettes
				venditenette nettoumsatz penjualanbersih`,
				"totalsales totalamount totalprice linetotal sales revenue amount",
				// SumUp's, with tax and without.
				"pricegross pricenet preisbrutto preisnetto prixttc prixht",
			],
			{
				hint: /total|sales|amount|paid|importe|montant|umsatz|betrag/,
				ifAbsent: "None: use menu prices",
			},
		),
		variant,
		category,
	],
	ingredients: [
		field("name", "Name", [INGREDIENT, "name itemname", "item product productname"], {
			hint: NAME_HINT,
		}),
		field(
			"price",
			"Price paid",
			[
				"pricepaid paid purchaseprice purchasecost packprice packcost packageprice packagecost",
				"price cost",
				"unitcost costperunit unitprice priceperunit priceperkg costperkg",
			],
			{ hint: /price|cost|precio|preco|prix|preis|harga/ },
		),
		optional(
			"qty",
			"Quantity for that price",
			[
				"packsize packagesize purchasequantity purchaseqty quantitybought",
				QTY,
				"amount size weight",
			],
			{ hint: QTY_HINT },
		),
		unit,
		optional("stock", "Stock", ["stock instock onhand stockonhand currentstock stok"], {
			hint: /^stock(?!unit)|onhand/,
		}),
	],
	recipes: [
		field(
			"product",
			"Product",
			["product productname", "recipe recipename menuitem dish", "item itemname name menu drink"],
			{ hint: /^(?:produ|rece|resep|rezept)/ },
		),
		field("ingredient", "Ingredient", [INGREDIENT, "component"], { hint: /ingred|materia/ }),
		field("qty", "Quantity", ["quantityused qtyused amountused", QTY, "amount"], {
			hint: QTY_HINT,
		}),
		unit,
		optional("yield", "Yield", ["yield batchyield makes", "servings serves portions"], {
			hint: /yield|rendi|porti/,
		}),
		variant,
		category,
	],
};

const byName = (extras) =>
	Object.fromEntries(Object.entries(extras).map(([key, names]) => [key, words(names)]));

/** Columns that are read when a file has them, and never asked about. Several may share a meaning. */
export const EXTRAS = {
	items: byName({
		cost: "cost costprice unitcost defaultunitcost coste costo custo cout biaya",
		available: `available availableforsale forsale sellable disponiblesparalaventa
			disponibleparalaventa disponivelparavenda disponiblealavente`,
		offSale: "offsale unavailable",
		archived: "archived",
		byWeight: "soldbyweight byweight sellbyweight weighed vendidoporpeso venduaupoids",
		asksPrice: "askprice asktheprice openprice variableprice",
		allergens: "allergens allergen allergies alergenos allergenes alergenios",
	}),
	sales: byName({
		status: "status orderstatus transactionstatus paymentstatus estado statut stato",
		voided: "void voided cancelled canceled",
		type: "type typ receipttype eventtype transactiontype tipoderecibo typederecu jenisstruk",
		refundedQty: "itemsrefunded articulosreembolsados itensreembolsados articlesrembourses",
		cost: "estimatedcost",
		location: LOCATION,
	}),
	ingredients: byName({
		kind: "kind",
		total: "total totalcost totalprice",
		stockUnit: "stockunit",
		lowStockLevel: "lowstocklevel lowstock reorderlevel",
		location: "location",
	}),
	recipes: byName({ kind: "kind", ingredientKind: "ingredientkind" }),
};
