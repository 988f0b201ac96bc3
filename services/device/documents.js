/** The system's file picker. */
import { getDocumentAsync } from "expo-document-picker";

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

const UNOPENED = "That file couldn't be opened. Save it to this phone, and choose it again.";

const documents = {
	/** Gives `{ uri, name, size }`, or null if cancelled. */
	async pickSpreadsheet() {
		const result = await getDocumentAsync({
			type: [...CSV_TYPES, WORKBOOK_TYPE],
			copyToCacheDirectory: true,
		}).catch((cause) => {
			throw new Error(UNOPENED, { cause });
		});
		if (result.canceled) return null;
		const [{ uri, name, size }] = result.assets;
		return { uri, name, size };
	},
};

export default documents;
