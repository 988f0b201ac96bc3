/** Android strips `Content-Encoding` from a binary body, so a phone names gzip as its type instead. */
export function gzipBody(request, response, next) {
	if (request.is("application/gzip")) {
		request.headers["content-type"] = "application/json";
		request.headers["content-encoding"] = "gzip";
	}
	next();
}
