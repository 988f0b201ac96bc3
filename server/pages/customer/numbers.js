/** The numbers that are ready and preparing, on the customer's page. */
import { html } from "../html.js";

const numberLink = ({ number, ticket }) =>
	html`<li><a href="#${encodeURIComponent(ticket)}">${number}</a></li>`;

const stage = (id, heading, numbers, whenEmpty) =>
	html`<section id="${id}">
		<h3>${heading}</h3>
		${
			numbers.length > 0
				? html`<ul>
						${numbers.map(numberLink)}
					</ul>`
				: html`<p class="hint">${whenEmpty}</p>`
		}
	</section>`;

export const numbersHtml = ({ queue }, { t }) =>
	html`${[
		stage("ready", t("customerPage.ready"), queue.ready, t("customerPage.noneReady")),
		stage(
			"preparing",
			t("customerPage.preparing"),
			queue.preparing,
			t("customerPage.nonePreparing"),
		),
	]}`;

/** Empty unless the stall hasn't synced lately. */
export const quietNotice = ({ queue: { quietSince }, menu }, { t, moment }) =>
	quietSince ? t("customerPage.quiet", { time: moment(quietSince, menu.timeZone) }) : "";
