/** Hands text and files to the system's share sheet, and pages to its print dialog. */
import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { cacheFolder } from "./cache.js";

// A name may hold the owner's own words, and a slash in them must not become a folder.
const outgoingFile = (name) =>
	new File(cacheFolder("shared"), name.replace(/[\\/:*?"<>|#%]/g, "-"));

// The system's own errors name classes and paths.
const explained = (share) => (content) =>
	share(content).catch((cause) => {
		throw new Error(t("device.notShared"), { cause });
	});

// In points, for iOS. Android takes them from the page's style.
const margins = { top: 45, right: 45, bottom: 45, left: 45 };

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

	sharePdf: explained(async ({ title, html }) => {
		const { uri } = await printToFileAsync({ html, margins });
		const file = outgoingFile(`${title}.pdf`);
		cacheFolder("shared").create({ idempotent: true });
		await new File(uri).move(file, { overwrite: true });
		await shareAsync(file.uri, {
			mimeType: "application/pdf",
			UTI: "com.adobe.pdf",
			dialogTitle: title,
		});
	}),

	async printPage({ html }) {
		try {
			await printAsync({ html, margins });
		} catch (cause) {
			// iOS reports a dialog that was closed as a failure.
			if (cause.code === "ERR_PRINT_INCOMPLETE") return;
			throw new Error(t("device.notPrinted"), { cause });
		}
	},
};

export default sharing;
