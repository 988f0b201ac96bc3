/** The app follows the phone's language, unless Settings says otherwise. */
import { screen } from "@testing-library/react-native";
import { getLocales } from "expo-localization";
import useAppearanceStore from "../../src/stores/useAppearanceStore.js";
import "../../web/startInBrowser.js";
import { demoStall } from "./support/demoStall.js";
import { worded } from "./support/messageFormat.js";
import { requestsTo } from "./support/network.js";
import {
	control,
	expectText,
	launch,
	launchSignedIn,
	open,
	restart,
	step,
	tap,
	type,
} from "./support/phone.jsx";

// The stand-in server's refusals are verbatim text, which has no language.
const wordedWhileLoading = worded.filter((message) => message !== "{text}");
const [american] = getLocales();

const setPhoneLanguage = (languageTag) =>
	getLocales.mockReturnValue([{ ...american, languageTag }]);

const tabNames = () => screen.getAllByRole("tab").map(({ props }) => props.accessibilityLabel);

/** A killed app loses what it held in memory. `setState` would store the loss too. */
const forgetLanguage = () => Object.assign(useAppearanceStore.getState(), { language: null });

beforeEach(() => {
	setPhoneLanguage("en-US");
	useAppearanceStore.getState().setLanguage(null);
});

test("nothing shown is put into words while the modules load, which would freeze it", async () => {
	// Only the kinds of payment are, on purpose: they are stored under their English names.
	expect(wordedWhileLoading).toEqual(["Cash", "Wallet", "Bank"]);
	await launch(demoStall());
	expect(worded).toContain("Send code");
});

test("a phone that is set to Spanish opens in Spanish", async () => {
	setPhoneLanguage("es-US");
	await launch(demoStall());
	await type("Correo", "ana@example.com");
	await tap("Enviar código");
	expect(requestsTo("POST /auth/code")).toMatchObject([{ headers: { "Accept-Language": "es" } }]);
	await type("Código de seis dígitos", "481516");
	await tap("Iniciar sesión");
	expect(tabNames()).toEqual(["Inicio", "Vender", "Cola", "Stock", "Más"]);
});

test("a language chosen in Settings stays there, keeps the cart, and is remembered", async () => {
	await launchSignedIn(demoStall());
	await tap("Sell", "tab");
	await tap(/^Limeade, /);
	await open("Settings");
	await tap(/^Language/);
	expect(control("Same as this phone", "radio")).toBeChecked();
	await tap("Português (Brasil)", "radio");
	expectText("Ajustes", "Idioma", "Português (Brasil)");
	await tap("Voltar");
	expect(control(/^Carrinho: 1 item, US\$\s3,00/)).toBeOnTheScreen();

	await restart(forgetLanguage);
	await step(() => useAppearanceStore.persist.rehydrate());
	expect(tabNames()).toEqual(["Início", "Vender", "Fila", "Estoque", "Mais"]);
});
