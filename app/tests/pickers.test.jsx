/** The camera, photo library and file picker in the production app: denied, cancelled and failing. */
import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import * as ImagePicker from "expo-image-picker";
import { MINUTE } from "@awning/core/base/days.js";
import { leaveInCache, offerPhoto } from "./support/camera.js";
import { demoStall } from "./support/demoStall.js";
import { network, requestsTo } from "./support/network.js";
import { control, expectText, launchSignedIn, open, restart, tap } from "./support/phone.jsx";

async function openWalletCheckout() {
	await tap("Sell", "tab");
	await tap(/^Limeade, /);
	await tap("Checkout");
	await tap("Wallet", "radio");
}

let stall;

beforeEach(() => {
	stall = demoStall();
	return launchSignedIn(stall);
});

test("after a denied camera, a cancelled pick and a file that is no photo, one is added", async () => {
	await openWalletCheckout();
	offerPhoto(4000, 3000);
	ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
	await tap("Take photo");
	expectText(/can't use the camera/);

	ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
	await tap("Choose photo");
	expect(screen.queryByText(/can't use the camera|can't be opened/)).toBeNull();

	Image.loadAsync.mockRejectedValueOnce(new Error("ERR_IMAGE_LOAD_FAILED"));
	await tap("Choose photo");
	expectText(/can't be opened as a photo/);

	await tap("Choose photo");
	expect(control("Remove photo")).toBeOnTheScreen();
});

test("a photo taken as the app was killed is offered, uploaded and gone from the cache", async () => {
	network.answers["POST /media"] = { path: "/media/proof" };
	await restart(() =>
		ImagePicker.getPendingResultAsync.mockResolvedValueOnce(offerPhoto(8160, 6120)),
	);
	const original = new File(Paths.cache, "ImagePicker", "a.heic");
	const shrunk = new File(Paths.cache, "ImageManipulator", "1600x1200.jpeg");
	expect(original.exists).toBe(true);

	await openWalletCheckout();
	await tap(/^Use that photo/);
	// Photos follow a sync at a new time, and this server's clock moves only when told to.
	stall.wait(MINUTE);
	await tap("Record payment");
	expect(requestsTo("POST /media")).toHaveLength(1);
	expect([original.exists, shrunk.exists]).toEqual([false, true]);
	await restart();
	expect(shrunk.exists).toBe(false);
});

test("after a cancelled and a failed pick, a spreadsheet is read and leaves the cache", async () => {
	await open("Import");
	getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
	await tap("Choose a file");

	getDocumentAsync.mockRejectedValueOnce(new Error("ERR_FAILED_TO_READ_DOCUMENT"));
	await tap("Choose a file");
	expectText(/That file couldn't be opened/);

	const file = leaveInCache("DocumentPicker", "menu.csv");
	file.write("Name,Price\nMango lassi,4.50\n");
	getDocumentAsync.mockResolvedValueOnce({ assets: [file] });
	await tap("Choose a file");
	expectText(/Mango lassi/);
	expect(file.exists).toBe(false);
});
