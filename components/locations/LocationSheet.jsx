/** Names a new location, or renames one. */
import { useState } from "react";
import { locationSchema } from "@awning/core/team.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { newId } from "../../services/device/ids.js";
import teamService from "../../services/teamService.js";
import { syncNow } from "../../src/stores/useSyncStore.js";
import { Button, FormField, Sheet, toast } from "../ui/index.js";

export default function LocationSheet({ location, onClose }) {
	// Made once, so that trying again after a lost reply adds no second location.
	const [id] = useState(() => location?.id ?? newId());
	const first = { name: location?.name ?? "" };
	const { control, submit, busy, dirty } = useSchemaForm(
		locationSchema,
		first,
		async ({ name }) => {
			await teamService.saveLocation({ id, name, active: location?.active ?? true });
			await syncNow();
			toast(`${location ? "Renamed to" : "Added"} ${name}`);
			onClose();
		},
	);
	return (
		<Sheet
			title={location ? "Rename location" : "New location"}
			dirty={dirty}
			onClose={onClose}
			footer={<Button label="Save location" busy={busy} onPress={submit} />}
		>
			<FormField
				control={control}
				name="name"
				label="Name"
				hint={location ? undefined : "It starts with your menu, and no stock."}
				autoCapitalize="words"
				autoFocus
				onSubmitEditing={submit}
			/>
		</Sheet>
	);
}
