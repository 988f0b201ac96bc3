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

export function numbersHtml({ queue, menu }, { t, moment }) {
	const time = queue.quietSince && moment(queue.quietSince, menu.timeZone);
	return html`${[
		time && html`<p class="notice">${t("customerPage.quiet", { time })}</p>`,
		stage("ready", t("customerPage.ready"), queue.ready, t("customerPage.noneReady")),
		stage(
			"preparing",
			t("customerPage.preparing"),
			queue.preparing,
			t("customerPage.nonePreparing"),
		),
	]}`;
}
