/** Where one user's data for one business is stored, apart from anyone else's on the phone. */
export const userPrefix = ({ userId }) => `awning/${userId}/`;
export const accountPrefix = (account) => `${userPrefix(account)}${account.businessId}/`;
