/** An import's way back to the step before, beside its way on, which takes `Button`'s props. */
import { t } from "@awning/core/language/messages.js";
import { Button, IconButton, Row } from "../ui/index.js";

export default function StepButtons({ flow, ...next }) {
	return (
		<Row>
			<IconButton
				filled
				icon="chevron-back"
				label={t("importing.previousStep")}
				disabled={flow.isSaving}
				onPress={flow.back}
			/>
			<Button grow label={t("common.continue")} busy={flow.isSaving} {...next} />
		</Row>
	);
}
