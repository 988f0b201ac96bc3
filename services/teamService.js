/** The owner's staff, locations and held sales. */
import { LIMITS } from "@awning/core/base/limits.js";
import { asEdit } from "@awning/core/records/edits.js";
import api from "./api.js";

export default {
	invite: (details) => api.post("/invites", details),
	renewInvite: (memberId, email) => api.post(`/members/${memberId}/invite`, { email }),
	updateMember: (memberId, details) => api.put(`/members/${memberId}`, details),
	removeMember: (memberId) => api.delete(`/members/${memberId}`),
	addLocation: (id, name) => api.put(`/locations/${id}`, { name }),
	changeLocation: (location, changes) =>
		api.put(`/locations/${location.id}`, asEdit(location, location, { ...location, ...changes })),
	switchPage: (locationId, showsPage) => api.put(`/customer-pages/${locationId}`, { showsPage }),
	replacePageLink: (locationId) => api.post(`/customer-pages/${locationId}`),
	keepWritable: (ids) => api.put("/plan/writable", { ids }),

	/** `verdict` is "accept" or "dismiss". Resolves to a refusal, with an `id`, for each that stays held. */
	async decideHeldSales(verdict, ids) {
		const failed = [];
		for (let start = 0; start < ids.length; start += LIMITS.lines) {
			const some = { ids: ids.slice(start, start + LIMITS.lines) };
			failed.push(...(await api.post(`/held-sales/${verdict}`, some)).failed);
		}
		return failed;
	},
};
