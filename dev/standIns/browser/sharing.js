/** Whatever a phone would share, a browser downloads. */
function download(name, href) {
	Object.assign(document.createElement("a"), { download: name, href }).click();
}

const textUri = (text, type) => URL.createObjectURL(new Blob([text], { type }));

const sharing = {
	shareText: async ({ title, text }) => download(`${title}.txt`, textUri(text, "text/plain")),
	shareFile: async ({ name, text, mimeType }) => download(name, textUri(text, mimeType)),
};

export default sharing;
