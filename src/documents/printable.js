/** The characters that a receipt printer has, and what stands in for the rest. */
import CodepageEncoder from "@point-of-sale/codepage-encoder";
import { remember } from "@awning/core/base/remember.js";
import { createFormat } from "../../utils/format.js";

/** The code pages on whose numbers Epson and the common makes of cheap printer agree. */
export const CODE_PAGES = ["cp437", "cp858", "windows1252", "cp852", "cp866"];

const PLAIN = {
	"•": "*",
	"×": "x",
	"−": "-",
	"–": "-",
	"—": "-",
	"‘": "'",
	"’": "'",
	"“": '"',
	"”": '"',
};

// Bytes below 32, and 127, are commands, whatever picture a code page has for them.
const isCommand = (byte) => byte < 32 || byte === 127;
const UNASSIGNED = 0xfffd;

const pointsOf = (page) => CodepageEncoder.getEncoding(page).codepoints;

// The encoder may pick any page for mixed text, so a command's picture in one is left out of all.
const charactersOf = remember((page) => {
	const pictures = CODE_PAGES.flatMap((any) => pointsOf(any).filter((_, byte) => isCommand(byte)));
	const points = pointsOf(page).filter(
		(point) => point !== UNASSIGNED && !pictures.includes(point),
	);
	return new Set(String.fromCodePoint(...points));
});

/** The first code page that has all of some text, if any does. */
export const pageFor = (text) =>
	CODE_PAGES.find((page) =>
		[...text].every((character) => character === "\n" || charactersOf(page).has(character)),
	);

function standInFor(character) {
	const unaccented = character.normalize("NFKD").replace(/\p{M}/gu, "");
	return [PLAIN[character] ?? character, unaccented].find(pageFor) ?? "?";
}

/** Text with nothing in it but line breaks and characters that print, so none can be a command. */
export const printable = (text) =>
	text
		.normalize("NFC")
		.replace(/\r\n/g, "\n")
		.replace(/[^\S\n]/g, " ")
		.replace(/(?!\n)[\p{Cc}\p{Cf}]/gu, "")
		.replace(/[^\n -~]/gu, standInFor);

/** As `createFormat`, but a figure that a printer can't spell comes as "PHP 120.00". */
export function createPaperFormat(business, locale) {
	const format = createFormat(business, locale);
	const prints = (text) => !printable(text).includes("?");
	return {
		...format,
		number: (value) => (prints(format.number(value)) ? format.number(value) : String(value)),
		money(amount, currency = business.currency) {
			const usual = format.money(amount, currency);
			if (prints(usual)) return usual;
			return `${currency} ${createFormat({ currency }, "en").typed(amount)}`;
		},
	};
}
