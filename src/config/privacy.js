/** The address of the privacy policy, fixed when the app is built. Both stores require one. */

/** Throws unless the build was given an HTTPS address. */
export function readPrivacyUrl() {
	const url = process.env.EXPO_PUBLIC_PRIVACY_URL?.trim() ?? "";
	if (!/^https:\/\/[^\s/?#]\S*$/.test(url)) {
		throw new Error(
			"Set EXPO_PUBLIC_PRIVACY_URL to your privacy policy's https:// address, such as https://example.com/privacy.",
		);
	}
	return url;
}
