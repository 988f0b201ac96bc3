/** Names the columns of a file that won't come in. A till's export can have dozens, which open in a sheet. */
import { useState } from "react";
import { plural } from "../../utils/format.js";
import { Notice, Sheet, Text } from "../ui/index.js";

const NAMES_SHOWN = 4;

export default function IgnoredColumns({ names }) {
	const [isOpen, setIsOpen] = useState(false);
	if (names.length === 0) return null;
	const title = `${plural(names.length, "column is", "columns are")} not used`;
	const shown = names.slice(0, NAMES_SHOWN).join(", ");
	const hasMore = names.length > NAMES_SHOWN;
	return (
		<>
			<Notice
				icon="eye-off-outline"
				title={title}
				message={hasMore ? `${shown}…` : shown}
				action={hasMore ? { label: "See them all", onPress: () => setIsOpen(true) } : undefined}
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
