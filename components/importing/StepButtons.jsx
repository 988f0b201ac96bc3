/** An import's way back to the step before, beside its way on, which takes `Button`'s props. */
import { Button, IconButton, Row } from "../ui/index.js";

export default function StepButtons({ flow, ...next }) {
	return (
		<Row>
			<IconButton
				filled
				icon="chevron-back"
				label="Previous step"
				disabled={flow.isSaving}
				onPress={flow.back}
			/>
			<Button grow label="Continue" busy={flow.isSaving} {...next} />
		</Row>
	);
}
