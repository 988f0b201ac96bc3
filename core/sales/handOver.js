/** What is handed over as it is paid for, and so is never in the queue. */

/** The sale with those lines marked: all of them if its location skips the queue. */
export function withHandOver(sale, records) {
	const isAll = records.get("location", sale.locationId)?.skipsQueue;
	const isHandedOver = ({ productId }) => isAll || records.get("product", productId)?.skipsQueue;
	return {
		...sale,
		lines: sale.lines.map((line) => (isHandedOver(line) ? { ...line, handedOver: true } : line)),
	};
}
