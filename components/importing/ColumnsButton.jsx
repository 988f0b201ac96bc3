/** Opens the question about columns, for a file that was taken for the wrong kind or read the wrong way. */
import { t } from "@awning/core/language/messages.js";
import { Button } from "../ui/index.js";

export default function ColumnsButton({ flow }) {
	return (
		<Button
			compact
			variant="ghost"
			icon="grid-outline"
			label={t("importing.columns.change")}
			disabled={flow.isSaving}
			onPress={() => flow.answer({ checkColumns: true })}
		/>
	);
}
