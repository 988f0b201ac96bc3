/** The sizes past which input is refused, shared by the forms and the server. */
const MEGABYTE = 1024 * 1024;

export const LIMITS = {
	nameLength: 120,
	noteLength: 1000,
	lines: 200,
	countLines: 2000,
	recipeDepth: 10,
	quantity: 1e9,
	amount: 1e12,
	commandBytes: 250 * 1024,
	batchCommands: 200,
	batchBytes: 4 * MEGABYTE,
	requestsAtOnce: 40,
	bodyBytesAtOnce: 16 * MEGABYTE,
	photosAtOnce: 4,
	lockSeconds: 5,
	imageBytes: 10 * MEGABYTE,
	imagePixels: 40e6,
	imageSide: 1600,
	csvBytes: 5 * MEGABYTE,
	csvRows: 50_000,
	importedProductsADay: 2000,
	codeTries: 5,
	codeMinutes: 10,
	inviteDays: 7,
};

export const megabytes = (bytes) => `${bytes / MEGABYTE} MB`;
