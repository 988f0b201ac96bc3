/** Hands text and files to the system's share sheet. */
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { cacheFolder } from "./cache.js";

// A name may hold the owner's own words, and a slash in them must not become a folder.
const outgoingFile = (name) =>
	new File(cacheFolder("shared"), name.replace(/[\\/:*?"<>|#%]/g, "-"));

// The system's own errors name classes and paths.
const explained = (share) => (content) =>
	share(content).catch((cause) => {
		throw new Error(
			"That couldn't be shared. Try again, or free some space if this phone is full.",
			{ cause },
		);
	});

const sharing = {
	shareText: explained(async ({ title, text }) => {
		await Share.share({ title, message: text }, { subject: title, dialogTitle: title });
	}),

	shareFile: explained(async ({ name, text, mimeType }) => {
		const file = outgoingFile(name);
		file.create({ overwrite: true, intermediates: true });
		file.write(text);
		await shareAsync(file.uri, { mimeType, dialogTitle: name });
	}),
};

export default sharing;
