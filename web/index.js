/** Production entry for a browser. The server that served the page is the one that it talks to. */
import { registerRootComponent } from "expo";
import { z } from "zod";
import App from "../app/App.jsx";
import UpdateNotice from "../components/browser/UpdateNotice.jsx";
import billing from "../services/billing.js";
import { keepForOffline, takeWaitingVersion } from "../services/browser/versions.js";
import { provideStorage } from "../services/storage.js";
import { startInBrowser } from "./startInBrowser.js";

// The content security policy allows no code that is made at run time.
z.config({ jitless: true });

const services = {
	...startInBrowser({ beforeOpening: takeWaitingVersion }),
	billing,
	UpdateNotice,
	apiUrl: location.origin,
	privacyUrl: document.querySelector("link[rel=privacy-policy]").href,
};

function Root() {
	return <App services={services} />;
}

provideStorage(services.storage);
registerRootComponent(Root);
keepForOffline();
