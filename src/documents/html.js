/** A document as a page, for a PDF or the system's print dialog. */
import escapeHtml from "escape-html";
import { currentWords } from "@awning/core/language/messages.js";
import { filled } from "./ledgerText.js";
import { qrSvg } from "./qrSvg.js";

const LOOKS = ["indented", "centred", "bold", "large", "total"];
const PAGE_LOOKS = ["narrow", "poster"];

const STYLE = `
@page { margin: 16mm; }
body { max-width: 150mm; margin: 0 auto; font: 11pt/1.45 -apple-system, Roboto, sans-serif; }
body.narrow { max-width: 90mm; }
section { padding: 3mm 0; }
section + section { border-top: 1px dashed; }
p { margin: 0.6mm 0; white-space: pre-line; overflow-wrap: anywhere; break-inside: avoid; }
p.figure { display: grid; grid-template-columns: 1fr auto; column-gap: 5mm; }
.value { font-variant-numeric: tabular-nums; }
small { grid-column: 1 / -1; opacity: 0.75; }
.indented { padding-left: 5mm; font-size: 10pt; }
.centred { text-align: center; }
.bold, .large, .total { font-weight: 700; }
.bold { break-after: avoid; }
.total small { font-weight: 400; }
.large { font-size: 18pt; }
a { display: block; color: inherit; font-size: 0.7em; font-weight: 400; text-decoration: none; }
svg { display: block; width: 36mm; margin: 0 auto; }
.poster { font-size: 22pt; line-height: 1.25; }
.poster .large { font: 700 40pt/1.15 Georgia, serif; }
.poster section { padding: 8mm 0; }
.poster svg { width: 75%; }`;

const linkHtml = (link) =>
	link ? `<a href="${escapeHtml(link)}">${qrSvg(link)}${escapeHtml(link)}</a>` : "";

function rowHtml({ text, link, label, value, hint, ...row }) {
	const looks = LOOKS.filter((look) => row[look]).join(" ");
	if (text) return `<p dir="auto" class="${looks}">${escapeHtml(text)}${linkHtml(link)}</p>`;
	const cells = [
		`<span>${escapeHtml(label)}</span>`,
		`<span class="value">${escapeHtml(value)}</span>`,
		hint ? `<small>${escapeHtml(hint)}</small>` : "",
	];
	return `<p class="figure ${looks}">${cells.join("")}</p>`;
}

export const htmlOf = ({ title, sections, ...document }) =>
	[
		`<!doctype html><html lang="${currentWords().language}"><head><meta charset="utf-8">`,
		'<meta name="viewport" content="width=device-width, initial-scale=1">',
		`<title>${escapeHtml(title)}</title><style>${STYLE}</style></head>`,
		`<body class="${PAGE_LOOKS.filter((look) => document[look]).join(" ")}">`,
		...filled(sections).map((rows) => `<section>${rows.map(rowHtml).join("")}</section>`),
		"</body></html>",
	].join("\n");
