/** The frame of a sheet that edits one variant or option group of the product being typed. */
import { Button, Row, Sheet } from "../ui/index.js";

export default function EntrySheet({ noun, form, onRemove, onClose, children }) {
	return (
		<Sheet
			title={`${onRemove ? "Edit" : "New"} ${noun}`}
			dirty={form.dirty}
			onClose={onClose}
			footer={
				<Row>
					{onRemove ? <Button variant="danger" label="Remove" onPress={onRemove} /> : null}
					<Button grow label="Done" onPress={form.submit} />
				</Row>
			}
		>
			{children}
		</Sheet>
	);
}
