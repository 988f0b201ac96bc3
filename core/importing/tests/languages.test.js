/** Files in Spanish, Portuguese and Indonesian, and imports on a phone that speaks one of them. */
import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { ALLERGENS, allergenNames } from "../../catalogue/allergens.js";
import { KITCHEN_MEASURES, shownUnit, UNITS } from "../../catalogue/units.js";
import { formatDate } from "../../language/dates.js";
import { LANGUAGES } from "../../language/languages.js";
import { setReader, t } from "../../language/messages.js";
import { ITEM_KINDS } from "../../stock/stock.js";
import { dateReadings } from "../csv/dates.js";
import { FIELDS } from "../csv/fields.js";
import { itemKindNamed } from "../csv/ingredients.js";
import { kitchenMeasureNamed, unitNamed } from "../csv/measures.js";
import { readImport } from "../csv/readImport.js";
import { finish } from "../csv/steps.js";
import { readTable } from "../csv/table.js";
import { templateOf } from "../csv/templates.js";
import { sizeNumberIn } from "../sizes.js";

const read = (lines, answers) =>
	finish(readImport(finish(readTable(Buffer.from(lines.join("\n")))), answers));

/** The rows of a file that must be read as `kind`, all of it, with no question. */
function rowsOf(kind, lines) {
	const { question, skipped, ignored, rows, ...file } = read(lines);
	assert.deepEqual([question?.message, file.kind, skipped, ignored], [undefined, kind, [], []]);
	return rows;
}

afterEach(() => setReader({ language: "en" }));

for (const language of Object.keys(LANGUAGES)) {
	test(`each template in ${language} imports whole, without a question`, () => {
		setReader({ language });
		for (const kind of Object.keys(FIELDS)) {
			assert.equal(rowsOf(kind, [templateOf(kind).text]).length, 2);
		}
	});

	test(`the words on screens in ${language} are understood in a file`, () => {
		setReader({ language });
		for (const [kind, fields] of Object.entries(FIELDS)) {
			const headers = fields.map(({ label }) => label).join();
			const { question } = read([headers, "x"], { kind, checkColumns: true });
			assert.equal(question.message, t("importing.columns.choose"));
			assert.deepEqual(Object.values(question.guesses), [...fields.keys()]);
		}
		for (const [unit, { name }] of Object.entries(UNITS)) {
			assert.deepEqual([unitNamed(name), unitNamed(shownUnit(unit))], [unit, unit]);
		}
		assert.deepEqual(
			KITCHEN_MEASURES.map((measure) => kitchenMeasureNamed(shownUnit(measure))),
			KITCHEN_MEASURES,
		);
		for (const [kind, { name }] of Object.entries(ITEM_KINDS))
			assert.equal(itemKindNamed(name), kind);
		for (const allergen of Object.keys(ALLERGENS)) {
			const [row] = rowsOf("items", ["name;price;allergens", `Pie;2;${allergenNames([allergen])}`]);
			assert.deepEqual(row.allergens, [allergen]);
		}
		assert.equal(sizeNumberIn(t("scan.sizeNumber", { number: 2 })), "2");
	});

	test(`every month and weekday in ${language} is read, long or short`, () => {
		setReader({ language });
		for (let month = 1; month <= 12; month++) {
			const day = `2026-${String(month).padStart(2, "0")}-03`;
			const inFull = `${formatDate(day, "weekday")}, ${formatDate(day, "dayLongMonthYear")}`;
			for (const text of [inFull, formatDate(day, "weekdayDayMonthYear")]) {
				assert.deepEqual(dateReadings(text), { certain: day }, text);
			}
		}
	});
}

test("dates are read with their ordinals, times and local spellings", () => {
	const spellings = [
		"1º de agosto de 2026 às 9h30",
		"1° de agosto del 2026 a las 9:50 p. m.",
		"sáb., 1 de ago. de 2026",
		"01/ago/26 14:05 hrs",
		"1 Agt 2026 pukul 09.50 WIB",
	];
	for (const text of spellings)
		assert.deepEqual(dateReadings(text), { certain: "2026-08-01" }, text);
	const { question } = read([
		"Ventas del 1 de agosto de 2026",
		"Producto;Cantidad;Total",
		"Té;1;2",
	]);
	assert.equal(question.suggestion, "2026-08-01");
});

test("a menu means the same in each language", () => {
	const english = rowsOf("items", [
		"name;price;cost;available;by weight;allergens;tax rate",
		"Flan;3,50;1;yes;no;milk, eggs and wheat;10",
		"Mango;2;;no;kg;none;exempt",
	]);
	assert.deepEqual(english[0].allergens, ["eggs", "gluten", "milk"]);
	assert.deepEqual(english[0].tax, { name: "Tax", percent: "10" });
	const files = [
		[
			"Nombre del producto;Precio venta;Costo;Disponible;Por peso;Alérgenos;Tasa de impuesto",
			"Flan;3,50;1;Sí;FALSO;leche, huevo y trigo;10",
			"Mango;2;;No;kilos;ninguno;Exento",
			"Total general;5,50",
		],
		[
			"Produto;Valor R$;Preço de custo;Ativo;Vendido por peso;Alergênicos;Alíquota",
			"Flan;R$ 3,50;1;S;nao;leite, ovos e glúten;10",
			"Mango;2;;Não;quilo;nenhum;isento",
			"TOTAL GERAL:;5,50",
		],
		[
			"Menu;Harga Jual;Harga Beli;Tersedia;Ditimbang;Alergen;Pajak (%)",
			"Flan;3,50;1;Ya;tidak;susu, telur dan gandum;10",
			"Mango;2;;Tidak;kg;tidak ada;bebas pajak",
			"Jumlah;5,50",
		],
	];
	for (const file of files) assert.deepEqual(rowsOf("items", file), english);
});

test("a rate in a header goes to the rows that say yes, and amounts under it aren't taken for rates", () => {
	const ticked = rowsOf("items", ["Nama;Harga;PPN 11%", "Bakso;15000;ya", "Es teh;5000;tidak"]);
	assert.deepEqual(
		ticked.map(({ tax }) => tax),
		[{ name: "PPN", percent: "11" }, null],
	);
	const { rows, ignored } = read(["Producto;Precio;IVA (16%)", "Flan;32,50;5,20"]);
	assert.deepEqual([rows[0].tax, ignored], [undefined, ["IVA (16%)"]]);
});

test("a cost sheet means the same in each language", () => {
	const files = [
		[
			"Insumo;Precio de compra;Cant.;Unidad;Existencias;Tipo",
			"A;50;25;kilos;2;Ingrediente",
			"B;6;2;docenas;1;Empaque",
			"C;8;4;latas;3;terminado",
		],
		[
			"Matéria-prima;Valor pago;Qtde;Unid.;Estoque;Tipo",
			"A;50;25;quilos;2;insumo",
			"B;6;2;dúzias;1;Embalagens",
			"C;8;4;pacotes;3;Acabado",
		],
		[
			"Nama Bahan;Harga;Jumlah;Satuan;Stok;Jenis",
			"A;50;250;ons;20;Bahan baku",
			"B;6;2;lusin;1;kemasan",
			"C;8;4;bungkus;3;Barang jadi",
		],
	];
	for (const file of files) {
		assert.deepEqual(
			rowsOf("ingredients", file).map((row) => [row.kind, row.unitCost, row.stock, row.unit]),
			[
				["ingredient", "0.002", "2000", "g"],
				["packaging", "0.25", "12", "pc"],
				["finished", "2", "3", "pc"],
			],
		);
	}
});

test("the price of one isn't divided by the quantity", () => {
	const files = [
		["Ingrediente;Cantidad;Unidad;Precio unitario", "A;25;kg;2"],
		["Ingrediente;Cantidad (en kilos);Precio por kilo", "A;25;2"],
		["Ingrediente;Quantidade;Preço do kg", "A;25;2"],
		["Bahan;Jumlah;Harga/kg", "A;25;2"],
		["Bahan;Banyaknya;Satuan;Harga;Jumlah", "A;25;kg;2;50"],
	];
	for (const file of files) {
		const [{ unit, unitCost }] = rowsOf("ingredients", file);
		assert.deepEqual([unit, unitCost], ["g", "0.002"], file[0]);
	}
});

test("a recipe's cups, spoons and fractions are read in each language", () => {
	const files = [
		[
			"Receta;Ingrediente;Cantidad;Rinde",
			"Flan;A;1 y 1/2 tazas;8",
			";B;2 cdas.",
			";C;½ cucharadita",
		],
		[
			"Receita;Ingrediente;Qtd;Rendimento",
			"Flan;A;1 e ½ xícara (chá);8",
			";B;2 colheres de sopa",
			";C;1/2 colher (chá)",
		],
		["Nama Menu;Bahan;Takaran;Porsi", "Flan;A;1,5 cangkir;8", ";B;2 sendok makan", ";C;1/2 sdt"],
	];
	for (const file of files) {
		const [recipe] = rowsOf("recipes", file);
		assert.deepEqual(
			[recipe.yield, ...recipe.lines.map(({ qty, unit }) => `${qty} ${kitchenMeasureNamed(unit)}`)],
			["8", "1.5 cup", "2 tbsp", "0.5 tsp"],
		);
	}
});

test("sales, refunds and cancelled rows are told apart in each language", () => {
	const files = [
		["Fecha;Platillo;Unidades;Importe;Tipo", "Venta", "Devolución", "Anulada", "Totales"],
		["Data da venda;Produto;Qtd.;Valor total;Tipo", "Venda", "Estorno", "Cancelada", "Soma"],
		["Tgl;Nama Barang;Jumlah;Total Harga;Jenis", "Penjualan", "Retur", "Dibatalkan", "Jumlah"],
	];
	for (const [header, sale, refund, cancelled, total] of files) {
		const lines = [sale, refund, cancelled].map((type) => `14/03/2026;Flan;2;7;${type}`);
		const file = read([header, ...lines, `${total};;0;0;`]);
		assert.deepEqual(
			file.rows.map((row) => `${row.qty} for ${row.total}`),
			["2 for 7", "-2 for -7"],
		);
		assert.deepEqual(file.skipped, [{ line: 4, reason: "This row was cancelled or voided." }]);
	}
});

test("jumlah is the total beside a quantity, and is asked about when it could be either", () => {
	const [row] = rowsOf("sales", ["Tanggal;Menu;Terjual;Jumlah", "14/03/2026;Bakso;2;30000"]);
	assert.deepEqual([row.qty, row.total], ["2", "30000"]);
	assert.equal(read(["Tanggal;Menu;Jumlah", "14/03/2026;Bakso;30000"]).question.key, "columns");
});

test("a skipped row is explained in the phone's language, and still counted", () => {
	setReader({ language: "es" });
	const file = read(["date,product,qty,total", "2026-03-14,Flan,2,", "2026-03-14,Té,dos,4"]);
	assert.deepEqual(
		file.skipped.map(({ reason }) => reason),
		["Falta el total.", "Revisa la cantidad: “dos” no es un número."],
	);
	assert.equal(file.untotalled, 1);
});
