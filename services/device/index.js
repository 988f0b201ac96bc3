/** The phone's services that an entry point hands to <App>. */
import appearance from "./appearance.js";
import chime from "./chime.js";
import connection from "./connection.js";
import documents from "./documents.js";
import files from "./files.js";
import photos from "./photos.js";
import sharing from "./sharing.js";
import storage from "./storage.js";
import tokenStore from "./tokenStore.js";

const device = {
	appearance,
	chime,
	connection,
	documents,
	files,
	photos,
	sharing,
	storage,
	tokenStore,
};

export default device;
