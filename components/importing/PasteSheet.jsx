/** Takes rows copied from a spreadsheet. The import keeps the text, so closing the sheet loses nothing. */
import { t } from "@awning/core/language/messages.js";
import { Button, Sheet, TextField } from "../ui/index.js";

export default function PasteSheet({ flow: { pasted, setPasted, readPasted }, onClose }) {
	return (
		<Sheet
			title={t("importing.paste.title")}
			onClose={onClose}
			footer={
				<Button label={t("common.continue")} disabled={!pasted.trim()} onPress={readPasted} />
			}
		>
			<TextField
				multiline
				autoFocus
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="enter"
				label={t("importing.paste.label")}
				hint={t("importing.paste.hint")}
				value={pasted}
				onChange={setPasted}
			/>
		</Sheet>
	);
}
