/** History that is older than the phone keeps, from the server. */
import api from "./api.js";

const LARGE_PAGE = 500;

const page = (kind, filter, before) =>
	api.get(`/history/${kind}`, { params: { ...filter, before } });

export default {
	page,
	record: async (kind, id) => (await api.get(`/history/${kind}/${encodeURIComponent(id)}`)).record,
	async all(kind, filter) {
		const records = [];
		let before;
		do {
			const reply = await page(kind, { ...filter, limit: LARGE_PAGE }, before);
			records.push(...reply.records);
			before = reply.next;
		} while (before);
		return records;
	},
};
