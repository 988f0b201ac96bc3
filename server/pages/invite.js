/** Where an invite's link leads. It looks nothing up, so it tells nobody whether a code is good. */
import { html } from "./html.js";

export function invitePage({ t, locale }, { code, hasWebApp }) {
	const query = `?code=${encodeURIComponent(code)}`;
	const title = t("invitePage.title");
	const inBrowser = html`<a class="button secondary" href="app/${query}">
		${t("invitePage.inBrowser")}
	</a>`;
	const body = html`<main class="centred">
		<h1>${title}</h1>
		<p>${t("invitePage.signIn")}</p>
		<a class="button" href="awning://join${query}">${t("invitePage.inApp")}</a>
		${hasWebApp && inBrowser}
		<p class="hint">${t("invitePage.byCode", { code })}</p>
	</main>`;
	return { title, body, language: locale };
}
