/** Names the columns of a file that won't come in. A till's export can have dozens, which open in a sheet. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { Notice, Sheet, Text } from "../ui/index.js";

const NAMES_SHOWN = 4;

export default function IgnoredColumns({ names }) {
	const [isOpen, setIsOpen] = useState(false);
	if (names.length === 0) return null;
	const title = t("importing.preview.ignoredColumns", { count: names.length });
	const shown = names.slice(0, NAMES_SHOWN).join(", ");
	const hasMore = names.length > NAMES_SHOWN;
	return (
		<>
			<Notice
				icon="eye-off-outline"
				title={title}
				message={hasMore ? `${shown}…` : shown}
				action={
					hasMore
						? { label: t("importing.preview.seeAllColumns"), onPress: () => setIsOpen(true) }
						: undefined
				}
			/>
			{isOpen ? (
				<Sheet title={title} gap="sm" onClose={() => setIsOpen(false)}>
					{names.map((name, index) => (
						<Text key={index}>{name}</Text>
					))}
				</Sheet>
			) : null}
		</>
	);
}
