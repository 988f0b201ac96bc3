/** A sheet round a `ReorderList`, whose props it takes. */
import { Button, ReorderList, Sheet } from "../ui/index.js";

export default function ArrangeSheet({ title, onClose, ...list }) {
	return (
		<Sheet
			title={title}
			subtitle="Drag by the handle, or use the arrows."
			scroll={false}
			padded={false}
			footer={<Button label="Done" onPress={onClose} />}
			onClose={onClose}
		>
			<ReorderList {...list} />
		</Sheet>
	);
}
