/** The customer's page as a whole, and what an open one is sent when it changes. */
import { html } from "../html.js";
import { readInline } from "../shell.js";
import { menuHtml } from "./menu.js";
import { numbersHtml, quietNotice } from "./numbers.js";

const style = readInline(new URL("style.css", import.meta.url));
const script = readInline(new URL("browser.js", import.meta.url));

const MOST_READERS_KEPT = 8;

/** A crowd has few languages between them, so each part is written once for each. */
function createCache() {
	const written = new WeakMap();
	return (part, { language, locale }, write) => {
		if (!(written.get(part)?.size < MOST_READERS_KEPT)) written.set(part, new Map());
		const byReader = written.get(part);
		const reader = `${language} ${locale}`;
		if (!byReader.has(reader)) byReader.set(reader, write());
		return byReader.get(reader);
	};
}

const writtenOnce = createCache();

/** The script has no words: it shows the one of these that fits. */
const ownOrder = ({ t }) =>
	html`<section id="own" class="card" hidden>
		<div role="status">
			<h2>${t("customerPage.yourOrder")}</h2>
			<p id="ownNumber"></p>
			<p data-when="preparing">${t("customerPage.yoursPreparing")}</p>
			<p data-when="ready">${t("customerPage.yoursReady")}</p>
			<p data-when="unseen">${t("customerPage.yoursUnseen")}</p>
			<p data-when="left">${t("customerPage.yoursLeft")}</p>
		</div>
		<button id="chimeOff" class="button">${t("customerPage.turnOnChime")}</button>
		<p id="chimeOn" class="hint">${t("customerPage.chimeIsOn")}</p>
		<a href="#" class="hint">${t("customerPage.stopFollowing")}</a>
	</section>`;

const tabs = ({ t }) =>
	html`<div class="tabs">
		<input type="radio" name="tab" id="menuTab" checked />
		<label for="menuTab">${t("common.menu")}</label>
		<input type="radio" name="tab" id="servingTab" />
		<label for="servingTab">${t("customerPage.nowServing")}</label>
	</div>`;

/** One that `isWide` has only the numbers, for a screen that faces the crowd. */
export function customerPage(view, reader, { key, isWide, heartbeat }) {
	const { t, language } = reader;
	const { businessName, locationName } = view.menu;
	const menu =
		!isWide &&
		html`<section id="menu" data-renewed>
			<h2>${t("common.menu")}</h2>
			${writtenOnce(view.menu, reader, () => menuHtml(view, key, reader))}
		</section>`;
	const body = html`<main
		class="${isWide && "wide"}"
		data-edition="${view.edition}"
		data-heartbeat="${heartbeat}"
	>
		<header id="stall" data-renewed>
			<h1 dir="auto">${businessName}</h1>
			<p class="hint" dir="auto">${locationName}</p>
		</header>
		<p id="offline" class="notice" role="alert" hidden>${t("customerPage.offline")}</p>
		<p id="quiet" class="notice" aria-live="polite">${quietNotice(view, reader)}</p>
		${!isWide && [ownOrder(reader), tabs(reader)]}
		<section id="serving">
			<h2>${t("customerPage.nowServing")}</h2>
			<p id="pick" class="hint">${t("customerPage.pickNumber")}</p>
			<div id="numbers">${numbersHtml(view, reader)}</div>
		</section>
		${menu}
	</main>`;
	return { title: businessName, body, language, style, script };
}

export const updateOf = (view, reader) =>
	writtenOnce(view, reader, () =>
		JSON.stringify({
			numbers: String(numbersHtml(view, reader)),
			quiet: quietNotice(view, reader),
			edition: view.edition,
		}),
	);

const messagePage = (language, title, advice) => ({
	title,
	language,
	body: html`<main class="centred">
		<h1>${title}</h1>
		<p>${advice}</p>
	</main>`,
});

/** The same for a link that is unknown, replaced or switched off, and it names no stall. */
export const gonePage = ({ t, language }) =>
	messagePage(language, t("customerPage.gone"), t("customerPage.goneAdvice"));

export const busyPage = ({ t, language }) =>
	messagePage(language, t("customerPage.busy"), t("customerPage.busyAdvice"));
