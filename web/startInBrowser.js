/** What the production and dev entries share in a browser. The dev entry imports it on phones too. */
import { enableScreens } from "react-native-screens";
import { t } from "@awning/core/language/messages.js";
import DatePicker from "../components/browser/DatePicker.jsx";
import TabGate from "../components/browser/TabGate.jsx";
import { createAddressBar } from "../services/browser/addressBar.js";
import appearance from "../services/browser/appearance.js";
import chime from "../services/browser/chime.js";
import connection from "../services/browser/connection.js";
import files from "../services/browser/files.js";
import keyboard from "../services/browser/keyboard.js";
import { createSharing } from "../services/browser/sharing.js";
import storage, { askForLastingStorage } from "../services/browser/storage.js";
import { openWhenFree } from "../services/browser/tab.js";
import tokenStore from "../services/browser/tokenStore.js";
import documents from "../services/device/documents.js";
import photos from "../services/device/photos.js";
import useReaderStore from "../src/stores/useReaderStore.js";
import useSessionStore from "../src/stores/useSessionStore.js";
import { toast } from "../src/stores/useToastStore.js";

/** A screen reader takes its voice from this, and the browser its offer to translate. */
function declareLanguage({ language }) {
	document.documentElement.lang = language;
}

/** Returns the browser's services. `beforeOpening` runs once this tab has the right to the app. */
export function startInBrowser({ beforeOpening } = {}) {
	// A phone stops drawing the tabs that are out of sight. A browser has to be asked to.
	enableScreens();
	declareLanguage(useReaderStore.getState());
	useReaderStore.subscribe(declareLanguage);
	openWhenFree(beforeOpening);
	// Firefox puts the question to the user, so it waits until there is something to keep.
	useSessionStore.subscribe(({ account }, before) => {
		if (account && !before.account) askForLastingStorage();
	});
	return {
		addressBar: createAddressBar(),
		appearance,
		chime,
		connection,
		DatePicker,
		documents,
		files,
		Gate: TabGate,
		keyboard,
		photos,
		sharing: createSharing({ onCopied: () => toast(t("browser.copied")) }),
		storage,
		tokenStore,
	};
}
