/** Where one user's data for one business is stored, apart from anyone else's on the phone. */
export const accountPrefix = ({ userId, businessId }) => `awning/${userId}/${businessId}/`;
