/** Says that a page couldn't be read. When the photo wasn't at fault, it can be sent again. */
import { t } from "@awning/core/language/messages.js";
import { Notice, Stack, Text } from "../ui/index.js";

const PASSING = ["unreachable", "timeout", "busy", "tooOften", "server"];

export default function ScanFailure({ scan: { failure, read } }) {
	const mayPass = PASSING.includes(failure.error?.code);
	const retry = { label: t("scan.sendAgain"), onPress: () => read(failure.photo) };
	return (
		<Stack gap="sm">
			<Notice tone="error" message={t("scan.failed")} action={mayPass ? retry : null} />
			{failure.error?.code === "tooOften" ? (
				<Text variant="caption" tone="secondary">
					{failure.error.message}
				</Text>
			) : null}
		</Stack>
	);
}
