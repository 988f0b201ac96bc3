/** Photos that the server holds. */
import { photoPath } from "@awning/core/sync/photos.js";
import api from "./api.js";

export default {
	/** An image's source. The phone's image cache keeps each member's photos apart. */
	sourceOf: (id, memberId) => ({
		uri: api.getUri({ url: photoPath(id) }),
		headers: { Authorization: api.defaults.headers.common.Authorization },
		cacheKey: `${memberId}/${id}`,
	}),

	/** Throws the reason why a photo can't be had, which an image that fails to load doesn't give. */
	check: (id) => api.get(photoPath(id)),
};
