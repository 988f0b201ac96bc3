/** Whatever a phone would share, a browser downloads. */
function download(name, href) {
	Object.assign(document.createElement("a"), { download: name, href }).click();
}

const textUri = (text, type) => URL.createObjectURL(new Blob([text], { type }));

// In a browser, expo-print prints the app itself and makes no PDF.
const downloadPage = async ({ title, html }) =>
	download(`${title}.html`, textUri(html, "text/html"));

const sharing = {
	shareText: async ({ title, text }) => download(`${title}.txt`, textUri(text, "text/plain")),
	shareFile: async ({ name, text, mimeType }) => download(name, textUri(text, mimeType)),
	sharePdf: downloadPage,
	printPage: downloadPage,
};

export default sharing;
