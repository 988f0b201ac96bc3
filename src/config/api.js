/** The server's address, fixed when the app is built. */

/** Throws unless the build was given an HTTPS address. */
export function readApiUrl() {
	const url = process.env.EXPO_PUBLIC_API_URL?.trim();
	if (!url) {
		throw new Error(
			"Set EXPO_PUBLIC_API_URL to your server's address, such as https://api.example.com.",
		);
	}
	if (!/^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/.test(url)) {
		throw new Error(`EXPO_PUBLIC_API_URL must be a plain https:// address, not "${url}".`);
	}
	return url.replace(/\/+$/, "");
}
