/** The sizes past which input is refused, shared by the forms and the server. */
import { phrase } from "../language/messages.js";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const LIMITS = {
	nameLength: 120,
	noteLength: 1000,
	lines: 200,
	payments: 20,
	methodsOrRates: 20,
	dealParts: 6,
	dealPartUnits: 100,
	qrCharacters: 200_000,
	tileCharacters: 40_000,
	countLines: 2000,
	countDays: 31,
	costReworkDays: 31,
	recipeDepth: 10,
	quantity: 1e9,
	amount: 1e12,
	commandBytes: 250 * KILOBYTE,
	batchCommands: 200,
	batchBytes: 4 * MEGABYTE,
	requestsAtOnce: 40,
	bodyBytesAtOnce: 16 * MEGABYTE,
	photosAtOnce: 4,
	lockSeconds: 5,
	changeBytes: 64 * MEGABYTE,
	historyPageBytes: 4 * MEGABYTE,
	strayPhotos: 100,
	pullBytes: 2 * MEGABYTE,
	imageBytes: 10 * MEGABYTE,
	imagePixels: 40e6,
	imageSide: 1600,
	csvBytes: 5 * MEGABYTE,
	csvRows: 50_000,
	importedProductsADay: 2000,
	codeTries: 5,
	codeMinutes: 10,
	inviteDays: 7,
	pageNumbers: 200,
	pagesPerAddress: 600,
	pagesPerLocation: 1000,
	pagesPerProcess: 10_000,
	pageRequestsAMinute: 3000,
};

/**
 * How many `records` of a kind one business may keep, the `bytes` that they may take together as
 * JSON, and the bytes that `each` may. Every kind that isn't history needs a line, as it is read whole.
 */
export const RECORD_LIMITS = {
	location: { name: phrase("limits.kind.location"), records: 200 },
	member: { name: phrase("limits.kind.member"), records: 1000, bytes: 2 * MEGABYTE },
	item: { name: phrase("limits.kind.item"), records: 10_000, bytes: 4 * MEGABYTE },
	product: {
		name: phrase("limits.kind.product"),
		records: 10_000,
		bytes: 8 * MEGABYTE,
		each: 250 * KILOBYTE,
	},
	productPhoto: { name: phrase("limits.kind.productPhoto"), records: 300, bytes: 3 * MEGABYTE },
	deal: { name: phrase("limits.kind.deal"), records: 50 },
	savedDiscount: { name: phrase("limits.kind.savedDiscount"), records: 20 },
	recipe: { name: phrase("limits.kind.recipe"), records: 20_000, bytes: 8 * MEGABYTE },
	level: { name: phrase("limits.kind.level"), records: 50_000 },
	event: { name: phrase("limits.kind.event"), records: 3000, bytes: 4 * MEGABYTE },
	eventPlan: { name: phrase("limits.kind.eventPlan"), records: 3000, bytes: 16 * MEGABYTE },
	paymentQr: { name: phrase("limits.kind.paymentQr"), records: LIMITS.methodsOrRates },
	heldSale: { name: phrase("limits.kind.heldSale"), records: 20_000, bytes: 24 * MEGABYTE },
	restore: { name: phrase("limits.kind.restore"), records: 1 },
};

export const kilobytes = (bytes) => `${bytes / KILOBYTE} KB`;
export const megabytes = (bytes) => `${bytes / MEGABYTE} MB`;
