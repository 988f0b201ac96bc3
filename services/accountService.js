/** Signing in and out, and starting or joining a business. */
import api from "./api.js";

export default {
	requestCode: (caller) => api.post("/auth/code", caller),
	verifyCode: (attempt) => api.post("/auth/verify", attempt),
	createBusiness: async (details) => (await api.post("/businesses", details)).account,
	acceptInvite: async (code) => (await api.post("/invites/accept", { code })).account,
	ownInvites: async () => (await api.get("/account/invites")).invites,
	acceptOwnInvite: async (id) => (await api.post(`/account/invites/${id}`)).account,
	signOutOthers: () => api.post("/auth/sign-out-others"),
	deleteAccount: () => api.delete("/account"),
};
