/**
 * A market day in each language, on the smallest phone with the largest text. With `SCREENSHOTS`
 * set to a folder, it saves a picture of each stop.
 */
import { LANGUAGES } from "@awning/core/language/languages.js";
import { wordsFor } from "@awning/core/language/messages.js";
import { summarize } from "@awning/core/reports/summary.js";
import { codeSentTo, forgetRates, signUp } from "../dev/harness/actors.js";
import { readShared } from "./support/files.js";
import { expect, test } from "./support/fixtures.js";
import { findFaults, findOverflow } from "./support/inspect.js";
import { button, field, row, tab, text } from "./support/screens.js";
import { choice, startingWith, tile } from "./support/selling.js";
import { restart } from "./support/storage.js";

const SETTLE_TIME = 300;
const SMALL_PHONE = {
	viewport: { width: 320, height: 640 },
	appearance: { mode: "light", textSize: "largest" },
	reducedMotion: "reduce",
};

/**
 * Each stall sells two of its product for a note, and then one for exact cash. `typed` and `reads`
 * are as its owner writes and reads them.
 */
const DAYS = {
	en: {
		locale: "en-US",
		currency: "USD",
		product: { name: "Pie", basePrice: "12.5" },
		sales: "37.5",
		typed: { float: "1,200.50", cash: "40", count: "1,238.00" },
		reads: {
			email: "Your Awning sign-in code is",
			refusal: "That code isn't right. Check the email and try again.",
			fault: "Enter a number, such as 12 or 3.50.",
			sale: "Order B1. Paid $25.00 · Cash. Change $15.00",
			receipt: ["Order B1", "Total: $25.00", "Change: $15.00"],
			cashBox: "Expected $1,238.00, with a float of $1,200.50.",
			profit: "The day's profit: $37.50",
		},
	},
	es: {
		locale: "es-MX",
		currency: "MXN",
		product: { name: "Tamal", basePrice: "32.5" },
		sales: "97.5",
		typed: { float: "1,200.50", cash: "100", count: "1298" },
		reads: {
			email: "Tu código para iniciar sesión en Awning es",
			refusal: "Ese código no es correcto. Revisa el correo y reintenta.",
			fault: "Escribe un número, como 12 o 3.50.",
			sale: "Pedido B1. Pagó $65.00 · Efectivo. Cambio $35.00",
			receipt: ["Pedido B1", "Total: $65.00", "Cambio: $35.00"],
			cashBox: "Debería haber $1,298.00, con un fondo de $1,200.50.",
			profit: "Ganancia del día: $97.50",
		},
	},
	pt: {
		locale: "pt-BR",
		currency: "BRL",
		product: { name: "Pastel", basePrice: "12.75" },
		sales: "38.25",
		typed: { float: "1.200,50", cash: "50,50", count: "1.238,75" },
		reads: {
			email: "Seu código para entrar no Awning é",
			refusal: "Esse código está errado. Confira o e-mail e tente de novo.",
			fault: "Digite um número, como 12 ou 3,50.",
			sale: "Pedido B1. Pagou R$ 25,50 · Dinheiro. Troco R$ 25,00",
			receipt: ["Pedido B1", "Total: R$ 25,50", "Troco: R$ 25,00"],
			cashBox: "O esperado é R$ 1.238,75, com fundo de troco de R$ 1.200,50.",
			profit: "Lucro do dia: R$ 38,25",
		},
	},
	id: {
		locale: "id-ID",
		currency: "IDR",
		product: { name: "Martabak", basePrice: "65000" },
		sales: "195000",
		typed: { float: "1.200.000", cash: "150.000", count: "1.395.000" },
		reads: {
			email: "Kode masuk Awning Anda adalah",
			refusal: "Kode itu salah. Periksa emailnya dan coba lagi.",
			fault: "Isi angka, misalnya 12 atau 3,5.",
			sale: "Pesanan B1. Bayar Rp 130.000 · Tunai. Kembalian Rp 20.000",
			receipt: ["Pesanan B1", "Total: Rp 130.000", "Kembalian: Rp 20.000"],
			cashBox: "Seharusnya Rp 1.395.000, termasuk kas awal Rp 1.200.000.",
			profit: "Laba hari ini: Rp 195.000",
		},
	},
};

async function expectFit({ page, language }, stop) {
	await page.waitForTimeout(SETTLE_TIME);
	if (process.env.SCREENSHOTS)
		await page.screenshot({ path: `${process.env.SCREENSHOTS}/${language}/${stop}.png` });
	expect.soft(await findOverflow(page), stop).toEqual([]);
}

async function expectAccessible(day, stop) {
	await expectFit(day, stop);
	expect.soft(await findFaults(day.page), stop).toEqual([]);
}

const expectSync = ({ page, t }, status) =>
	expect(button(page, t("ui.header.sync", { status }))).toBeVisible();

async function signIn(day, server, email) {
	const { page, t, reads } = day;
	await forgetRates(server);
	await field(page, t("signIn.email")).fill(email);
	await button(page, t("signIn.sendCode")).click();
	await field(page, t("signIn.code")).waitFor();
	const code = codeSentTo(server, email);
	expect(server.inbox[0].text).toContain(`${reads.email} ${code}.`);

	await field(page, t("signIn.code")).fill(code === "000000" ? "111111" : "000000");
	await button(page, t("signIn.action")).click();
	await expect(text(page, reads.refusal)).toBeVisible();
	await expectFit(day, "refusal");
	await field(page, t("signIn.code")).fill(code);
	await button(page, t("signIn.action")).click();
	await expectSync(day, t("sync.status.synced"));
	await expect(page.locator("html")).toHaveAttribute("lang", day.language);
}

async function openDay(day) {
	const { page, t, typed, reads } = day;
	await button(page, t("screens.openDay")).click();
	await field(page, t("day.open.float")).fill("x");
	await button(page, t("screens.openDay")).click();
	await expect(text(page, reads.fault)).toBeVisible();
	await expectFit(day, "fault");
	await field(page, t("day.open.float")).fill(typed.float);
	await button(page, t("screens.openDay")).click();
}

async function sellWithChange(day) {
	const { page, t, product, typed, reads } = day;
	await tab(page, t("screens.sell")).click();
	await tile(page, product.name).click();
	await tile(page, product.name).click();
	await expectFit(day, "cart");
	await button(page, t("till.checkout")).click();
	await field(page, t("payment.cashReceived")).fill(typed.cash);
	await expectAccessible(day, "checkout");
	await button(page, t("payment.record")).click();
	await expect(page.getByRole("status", { name: reads.sale, exact: true })).toBeVisible();
	await expectFit(day, "change");
}

async function shareReceipt({ page, t, reads }) {
	await button(page, t("orders.receipt.title")).click();
	const receipt = await readShared(row(page, t("documents.share.text")));
	const lines = receipt.replaceAll("\u00a0", " ").split("\n");
	expect(lines).toEqual(expect.arrayContaining(reads.receipt));
}

async function sellOffline(day) {
	const { page, t, product } = day;
	await expectSync(day, t("sync.status.synced"));
	await page.context().setOffline(true);
	await tile(page, product.name).click();
	await button(page, t("till.exactCash")).click();
	await expectSync(day, t("sync.status.pending", { count: 1 }));
	await expectFit(day, "offline");
}

async function workQueue(day) {
	const { page, t } = day;
	const card = (number, stage) =>
		button(page, startingWith(`${t("orders.numbered", { number })}, ${stage}`));
	await tab(page, t("screens.queue")).last().click();
	await card("B1", t("queue.status.queued")).click();
	await card("B1", t("queue.status.preparing")).click();
	await expectAccessible(day, "queue");
	await card("B1", t("queue.status.ready")).click();
}

async function closeDay(day) {
	const { page, t, typed, reads } = day;
	await tab(page, t("screens.home")).click();
	await expectFit(day, "home");
	await button(page, t("screens.closeDay")).click();
	await expect(text(page, reads.cashBox)).toBeVisible();
	await field(page, t("day.close.cashCounted")).fill(typed.count);
	await expectFit(day, "count");
	await button(page, t("screens.closeDay")).click();
	await expect(page.getByRole("group", { name: reads.profit, exact: true })).toBeVisible();
	await expect(row(page, t("documents.dayReport.balanced"))).toBeVisible();
	await expectAccessible(day, "profit");
	await button(page, t("common.done")).click();
}

for (const language of Object.keys(LANGUAGES)) {
	const { locale, currency, product, sales } = DAYS[language];
	test(`a market day in ${locale}`, async ({ openPhone, server }) => {
		const owner = await signUp(server, { currency });
		await owner.send("product.save", { id: "dish", ...product });
		const page = await openPhone(null, { ...SMALL_PHONE, locale });
		const { t } = wordsFor({ language, locale });
		const day = { ...DAYS[language], language, page, t };

		await signIn(day, server, owner.account.email);
		await openDay(day);
		await sellWithChange(day);
		await shareReceipt(day);
		await sellOffline(day);
		await workQueue(day);
		await closeDay(day);

		await page.context().setOffline(false);
		await expectSync(day, t("sync.status.synced"));
		const records = await owner.records();
		const stages = records.all("order").map(({ number, status }) => `${number} ${status}`);
		expect(stages.sort()).toEqual(["B1 claimed", "B2 queued"]);
		expect(summarize(records.all("dayTotal"), currency).profit).toBe(sales);
	});
}

test("a language chosen in Settings keeps the address and Back, and outlasts a reload", async ({
	openPhone,
	server,
}) => {
	const page = await openPhone(await signUp(server), { path: "/app/stock" });
	await tab(page, "More").click();
	await row(page, "Settings").click();
	await row(page, "Language").click();
	await choice(page, "Português").click();
	await expect(row(page, "Idioma")).toContainText("Português (Brasil)");
	await expect(page).toHaveURL(/\/app\/settings$/);
	await expect(page).toHaveTitle("Ajustes · Awning");
	await expect(page.locator("html")).toHaveAttribute("lang", "pt");
	const detour = wordsFor({ language: "pt" }).t("address.notOpen");
	expect(await page.getByText(detour).count()).toBe(0);
	await button(page, "Voltar").click();
	await expect(tab(page, "Mais")).toHaveAttribute("aria-selected", "true");
	await expect(page).toHaveURL(/\/app\/more$/);

	await row(page, "Ajustes").click();
	await row(page, "Idioma").click();
	await choice(page, "Español").click();
	await expect(row(page, "Idioma")).toContainText("Español");
	await page.goBack();
	await expect(tab(page, "Más")).toHaveAttribute("aria-selected", "true");
	await expect(page).toHaveURL(/\/app\/more$/);

	await restart(page);
	await expect(tab(page, "Más")).toHaveAttribute("aria-selected", "true");
});
