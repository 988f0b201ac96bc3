/** Takes rows copied from a spreadsheet. The import keeps the text, so closing the sheet loses nothing. */
import { Button, Sheet, TextField } from "../ui/index.js";

export default function PasteSheet({ flow: { pasted, setPasted, readPasted }, onClose }) {
	return (
		<Sheet
			title="Paste rows"
			onClose={onClose}
			footer={<Button label="Continue" disabled={!pasted.trim()} onPress={readPasted} />}
		>
			<TextField
				multiline
				autoFocus
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="enter"
				label="Rows from your spreadsheet"
				hint="Copy the cells together with their column names."
				value={pasted}
				onChange={setPasted}
			/>
		</Sheet>
	);
}
