/** Where one user's data for one business is stored, apart from anyone else's on the phone. */
export const userPrefix = ({ userId, storageId = userId }) => `awning/${storageId}/`;
export const accountPrefix = (account) => `${userPrefix(account)}${account.businessId}/`;

/**
 * A restore can give someone a new user id. Their unsent work is under the id that they first had
 * on this phone, so that one stays their `storageId`.
 */
export async function withStorageId(storage, account) {
	const mark = `email/${encodeURIComponent(account.email)}`;
	const marked = (await storage.getAllKeys()).find((key) => key.endsWith(`/${mark}`));
	if (marked) return { ...account, storageId: marked.split("/")[1] };
	// A full phone must still open, and tries again at its next start.
	await storage.setItem(userPrefix(account) + mark, "{}").catch(() => {});
	return account;
}
