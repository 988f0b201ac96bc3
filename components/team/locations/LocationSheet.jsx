/** Names a new location, or renames one. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { locationSchema } from "@awning/core/team/team.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { newId } from "../../../services/device/ids.js";
import teamService from "../../../services/teamService.js";
import { syncNow } from "../../../src/stores/useSyncStore.js";
import { FormField, FormSheet, toast } from "../../ui/index.js";

export default function LocationSheet({ location, onClose }) {
	// Made once, so that trying again after a lost reply adds no second location.
	const [id] = useState(() => newId());
	const first = { name: location?.name ?? "" };
	const form = useSchemaForm(locationSchema, first, async ({ name }) => {
		if (location) await teamService.changeLocation(location, { name });
		else await teamService.addLocation(id, name);
		await syncNow();
		toast(t(location ? "team.location.renamed" : "team.location.added", { name }));
		onClose();
	});
	return (
		<FormSheet
			title={location ? t("team.location.renameTitle") : t("team.location.newTitle")}
			form={form}
			action={t("team.location.save")}
			onClose={onClose}
		>
			<FormField
				control={form.control}
				name="name"
				label={t("common.name")}
				hint={location ? undefined : t("team.location.newHint")}
				autoCapitalize="words"
				autoFocus
				onSubmitEditing={form.submit}
			/>
		</FormSheet>
	);
}
