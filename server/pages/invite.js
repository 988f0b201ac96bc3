/** Where an invite's link leads. It looks nothing up, so it tells nobody whether a code is good. */
import { html } from "./html.js";

const queryFor = (code) => `?code=${encodeURIComponent(code)}`;

export const appLink = (code) => `awning://join${queryFor(code)}`;

export function invitePage({ t, locale }, code) {
	const title = t("invitePage.title");
	const body = html`<main class="centred">
		<h1>${title}</h1>
		<p>${t("invitePage.signIn")}</p>
		<a class="button" href="${appLink(code)}">${t("invitePage.inApp")}</a>
		<a class="button secondary" href="app/${queryFor(code)}">${t("invitePage.inBrowser")}</a>
		<p class="hint">${t("invitePage.byCode", { code })}</p>
	</main>`;
	return { title, body, language: locale };
}
