/** Reads and spells the numbers in fields as this phone writes them. */
import { readTypedNumber } from "@awning/core/base/writtenNumbers.js";
import { deviceLocale } from "../../../services/device/locale.js";

export const readNumber = (typed, places) =>
	readTypedNumber(typed, { decimalMark: deviceLocale().decimalMark, places });

export const spellNumber = (value) =>
	String(value ?? "").replace(/\.(?=\d+$)/, () => deviceLocale().decimalMark);
