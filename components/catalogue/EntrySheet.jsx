/** The frame of a sheet that edits one variant or option group of the product being typed. */
import { t } from "@awning/core/language/messages.js";
import { Button, Row, Sheet } from "../ui/index.js";

export default function EntrySheet({ title, form, onRemove, onClose, children }) {
	return (
		<Sheet
			title={title}
			dirty={form.dirty}
			onClose={onClose}
			footer={
				<Row>
					{onRemove ? (
						<Button variant="danger" label={t("common.remove")} onPress={onRemove} />
					) : null}
					<Button grow label={t("common.done")} onPress={form.submit} />
				</Row>
			}
		>
			{children}
		</Sheet>
	);
}
