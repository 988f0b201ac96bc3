/** A sheet round a `ReorderList`, whose props it takes. */
import { t } from "@awning/core/language/messages.js";
import { Button, ReorderList, Sheet } from "../ui/index.js";

export default function ArrangeSheet({ title, onClose, ...list }) {
	return (
		<Sheet
			title={title}
			subtitle={t("menu.arrange.howTo")}
			scroll={false}
			padded={false}
			footer={<Button label={t("common.done")} onPress={onClose} />}
			onClose={onClose}
		>
			<ReorderList {...list} />
		</Sheet>
	);
}
