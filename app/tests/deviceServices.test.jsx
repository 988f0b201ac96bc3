/** Our side of the phone's services, over stand-ins for their native halves. */
import NetInfo from "@react-native-community/netinfo";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import connection from "../../services/device/connection.js";
import { newId } from "../../services/device/ids.js";
import device from "../../services/device/index.js";
import { deviceLocale } from "../../services/device/locale.js";
import { readApiUrl } from "../../src/config/api.js";
import { refreshReader } from "../../src/stores/useReaderStore.js";
import { offerPhoto } from "./support/camera.js";

jest.mock("expo-sharing");

const { documents, files, photos, sharing, tokenStore } = device;

beforeEach(() => jest.clearAllMocks());

function cachedFile(name, text) {
	const file = new File(Paths.cache, name);
	file.create({ overwrite: true });
	file.write(text);
	return file;
}

test("the token is written, read back and cleared", async () => {
	await tokenStore.write("secret");
	expect(await tokenStore.read()).toBe("secret");
	await tokenStore.clear();
	expect(await tokenStore.read()).toBeNull();
});

describe("photos", () => {
	test.each([
		["camera", 4000, 3000, "1600x1200.jpeg"],
		["camera", 8160, 6120, "1600x1200.jpeg"],
		["library", 3000, 4000, "1200x1600.jpeg"],
		["library", 800, 600, "800x600.jpeg"],
	])("a %s photo of %i by %i is saved as %s", async (source, width, height, name) => {
		offerPhoto(width, height);
		expect(new File((await photos.pick(source)).uri).name).toBe(name);
	});

	test("cancelling gives null", async () => {
		ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
		expect(await photos.pick("library")).toBeNull();
	});

	test("a refused camera says so, and the library still works", async () => {
		offerPhoto(800, 600);
		ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
		await expect(photos.pick("camera")).rejects.toMatchObject({ code: "camera-denied" });
		expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
		expect((await photos.pick("library")).uri).toContain("800x600.jpeg");
	});

	test.each([
		["ERR_USER_REJECTED_PERMISSIONS", "camera-denied"],
		["ERR_FAILED_TO_CREATE_FILE", "ERR_FAILED_TO_CREATE_FILE"],
	])("%s on opening the camera is reported as %s", async (nativeCode, code) => {
		offerPhoto(800, 600);
		ImagePicker.launchCameraAsync.mockRejectedValue({ code: nativeCode });
		await expect(photos.pick("camera")).rejects.toMatchObject({ code });
	});
});

describe("files", () => {
	test("a kept photo outlasts the cache", async () => {
		const picked = cachedFile("picked.jpg", "abc");
		await files.keep(picked.uri, "proof.jpg");
		picked.delete();

		const uri = await files.uriOf("proof.jpg");
		expect(uri.startsWith(Paths.document.uri)).toBe(true);
		expect([...(await files.readBytes(uri))]).toEqual([97, 98, 99]);
		expect(await files.formPart(uri, "a.jpg")).toEqual({ uri, name: "a.jpg", type: "image/jpeg" });
	});

	test("keeping and removing can both be repeated", async () => {
		await files.keep(cachedFile("first.jpg", "first").uri, "receipt.jpg");
		await files.keep(cachedFile("second.jpg", "second").uri, "receipt.jpg");
		expect(await new File(await files.uriOf("receipt.jpg")).text()).toBe("second");

		await files.remove("receipt.jpg");
		await files.remove("receipt.jpg");
		expect(await files.uriOf("receipt.jpg")).toBeNull();
	});
});

test("picking a CSV gives its uri, name and size, or null", async () => {
	const file = { uri: "file:///menu.csv", name: "menu.csv", size: 120 };
	getDocumentAsync.mockResolvedValueOnce({ assets: [{ ...file, mimeType: "text/csv" }] });
	expect(await documents.pickSpreadsheet()).toEqual(file);

	getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
	expect(await documents.pickSpreadsheet()).toBeNull();
});

describe("sharing", () => {
	const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

	test("text goes to the share sheet", async () => {
		const share = jest.spyOn(Share, "share").mockResolvedValue({});
		await sharing.shareText({ title: "Receipt", text: "Latte 3.50" });
		expect(share.mock.lastCall[0]).toEqual({ title: "Receipt", message: "Latte 3.50" });
	});

	test("a file holds its latest text, under a name with no folders in it", async () => {
		const file = { name: "Fish/Chips.csv", mimeType: "text/csv" };
		await sharing.shareFile({ ...file, text: "an earlier, longer export" });
		await sharing.shareFile({ ...file, text: "Café,3.50" });
		expect(sharedFile().name).toBe("Fish-Chips.csv");
		expect(await sharedFile().text()).toBe("Café,3.50");
		expect(shareAsync.mock.lastCall[1].mimeType).toBe("text/csv");
	});
});

describe("connection", () => {
	const [settings] = NetInfo.configure.mock.lastCall;

	test("no outside address is polled", () => {
		expect(settings.reachabilityShouldRun()).toBe(false);
	});

	test("only a link known to be down counts as offline", () => {
		const seen = [];
		const unsubscribe = connection.watch((isConnected) => seen.push(isConnected));
		const [report] = NetInfo.addEventListener.mock.lastCall;
		for (const isConnected of [null, false, true]) report({ isConnected });
		expect(seen).toEqual([true, false, true]);
		expect(NetInfo.addEventListener).toHaveLastReturnedWith(unsubscribe);
	});
});

test("ids are 16 letters and digits, and don't repeat", () => {
	const ids = [...Array(1000).keys()].map(newId);
	expect(ids.filter((id) => !/^[0-9A-Za-z]{16}$/.test(id))).toEqual([]);
	expect(new Set(ids).size).toBe(1000);
});

test("the locale is the phone's", () => {
	refreshReader();
	expect(deviceLocale()).toEqual({
		languageTag: "en-US",
		decimalMark: ".",
		currency: "USD",
		timeZone: "America/New_York",
	});
});

describe("the server's address", () => {
	test("loses a trailing slash", () => {
		process.env.EXPO_PUBLIC_API_URL = "https://example.com/awning/";
		expect(readApiUrl()).toBe("https://example.com/awning");
	});

	test.each(["", "http://example.com", "example.com", "https://", "https://example.com?a=1"])(
		"can't be %j",
		(url) => {
			process.env.EXPO_PUBLIC_API_URL = url;
			expect(readApiUrl).toThrow("EXPO_PUBLIC_API_URL");
		},
	);
});
