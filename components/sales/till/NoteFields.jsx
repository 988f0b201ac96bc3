/** A line's own note, the recent ones to tap instead, and whether it is for one or for all. */
import { useState } from "react";
import { LIMITS } from "@awning/core/base/limits.js";
import { t } from "@awning/core/language/messages.js";
import useNoteStore from "../../../src/stores/useNoteStore.js";
import { Button, ChipGroup, Segments, Stack, TextField } from "../../ui/index.js";

export default function NoteFields({ note, setNote, qty, isOpenAtFirst, ...split }) {
	const [isOpen, setOpen] = useState(isOpenAtFirst);
	const recent = useNoteStore(({ notes }) => notes);
	if (!isOpen) {
		return (
			<Button
				compact
				variant="ghost"
				icon="create-outline"
				label={t("till.note.write")}
				onPress={() => setOpen(true)}
			/>
		);
	}
	return (
		<Stack gap="sm">
			<TextField
				label={t("till.note.label")}
				placeholder={t("common.optional")}
				maxLength={LIMITS.nameLength}
				autoFocus={!isOpenAtFirst && recent.length === 0}
				value={note}
				onChange={setNote}
			/>
			{recent.length > 0 ? (
				<ChipGroup
					label={t("till.note.recent")}
					options={recent.map((value) => ({ value, label: value }))}
					value={note}
					onChange={(picked) => setNote(picked === note ? "" : picked)}
				/>
			) : null}
			{split.maySplit ? (
				<Segments
					label={t("till.note.isFor")}
					options={[
						{ value: "one", label: t("till.note.justOne") },
						{ value: "all", label: t("till.note.all", { qty }) },
					]}
					value={split.isNoteForOne ? "one" : "all"}
					onChange={(value) => split.setNoteForOne(value === "one")}
				/>
			) : null}
		</Stack>
	);
}
