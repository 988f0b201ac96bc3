/** The system's file picker. */
import { getDocumentAsync } from "expo-document-picker";
import { t } from "@awning/core/language/messages.js";

// Android's file providers know a .csv by any of these, and grey out a type that isn't listed.
const CSV_TYPES = [
	"text/csv",
	"text/comma-separated-values",
	"text/tab-separated-values",
	"text/plain",
	"application/csv",
	"application/vnd.ms-excel",
];

const WORKBOOK_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

const documents = {
	/** Gives `{ uri, name, size }`, or null if cancelled. */
	async pickSpreadsheet() {
		const result = await getDocumentAsync({
			type: [...CSV_TYPES, WORKBOOK_TYPE],
			copyToCacheDirectory: true,
		}).catch((cause) => {
			throw new Error(t("device.fileUnopened"), { cause });
		});
		if (result.canceled) return null;
		const [{ uri, name, size }] = result.assets;
		return { uri, name, size };
	},
};

export default documents;
