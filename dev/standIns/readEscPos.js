/** Reads ESC/POS bytes as a printer would, and throws at any command that Awning has no reason to send. */
import CodepageEncoder from "@point-of-sale/codepage-encoder";

const LINE_FEED = 0x0a;
const RETURN = 0x0d;
const QR_CODE = 0x31;
const STORE_DATA = 0x50;
const PREFIXES = { 0x1b: "ESC", 0x1c: "FS", 0x1d: "GS" };
// Epson's numbers for `ESC t`.
const PAGES = { 0: "cp437", 16: "windows1252", 17: "cp866", 18: "cp852", 19: "cp858" };

/** The `lines` on the paper, as `{ text, bold, large, qr }`, and the number of `cuts`. */
export function readEscPos(bytes) {
	const paper = { lines: [], cuts: 0 };
	let line = { text: "" };
	let look = {};
	let characters = CodepageEncoder.getEncoding(PAGES[0]).codepoints;
	let at = 0;
	const next = () => bytes[at++];
	const commands = {
		"ESC @": () => (look = {}),
		"FS .": () => {},
		"ESC M": next,
		"ESC E": () => (look.bold = next() === 1),
		"GS !": () => (look.large = next() !== 0),
		"ESC t": () => (characters = CodepageEncoder.getEncoding(PAGES[next()]).codepoints),
		"ESC a": next,
		"GS ("() {
			const kind = String.fromCharCode(next());
			const [symbol, action, , ...data] = Array.from({ length: next() + 256 * next() }, next);
			if (kind !== "k" || symbol !== QR_CODE) throw new Error("That isn't a QR code's command.");
			if (action === STORE_DATA) line.qr = String.fromCharCode(...data);
		},
		"GS V"() {
			next();
			paper.cuts += 1;
		},
	};
	while (at < bytes.length) {
		const byte = next();
		if (byte === LINE_FEED) {
			paper.lines.push(line);
			line = { text: "" };
		} else if (byte >= 0x20) {
			const character = String.fromCodePoint(characters[byte]);
			line = { ...line, ...(character !== " " && look), text: line.text + character };
		} else if (byte !== RETURN) {
			const name = `${PREFIXES[byte] ?? byte} ${String.fromCharCode(next())}`;
			if (!commands[name]) throw new Error(`The printer was sent the command ${name}.`);
			commands[name]();
		}
	}
	return paper;
}
