/** What a middle step of an import is for, under the name of its file. */
import { Stack, StepDots, Text } from "../ui/index.js";

export default function StepHeading({ file, title, message }) {
	return (
		<Stack gap="md">
			<StepDots count={3} step={2} />
			<Stack gap="xs">
				<Text variant="caption" tone="muted" lines={1}>
					{file.name}
				</Text>
				<Text role="heading" aria-level={2} variant="heading">
					{title}
				</Text>
				{message ? <Text tone="secondary">{message}</Text> : null}
			</Stack>
		</Stack>
	);
}
