/** The real message library, with a list of each message that it has been asked to put into words. */
const library = jest.requireActual("intl-messageformat");

export const worded = [];

export function IntlMessageFormat(message, ...rest) {
	worded.push(message);
	return new library.IntlMessageFormat(message, ...rest);
}
