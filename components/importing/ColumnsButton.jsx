/** Opens the question about columns, for a file that was taken for the wrong kind or read the wrong way. */
import { Button } from "../ui/index.js";

export default function ColumnsButton({ flow }) {
	return (
		<Button
			compact
			variant="ghost"
			icon="grid-outline"
			label="Change the columns"
			disabled={flow.isSaving}
			onPress={() => flow.answer({ checkColumns: true })}
		/>
	);
}
