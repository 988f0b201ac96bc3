/** The words that the business puts at the top and the foot of its receipts. */
import { useWatch } from "react-hook-form";
import { t } from "@awning/core/language/messages.js";
import { changedFields } from "@awning/core/records/changedFields.js";
import { receiptSettingsSchema } from "@awning/core/team/business.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useLeaveGuard } from "../../../hooks/forms/useLeaveGuard.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { Button, Card, Divider, FormField, Screen, Text, toast } from "../../ui/index.js";

function Preview({ control }) {
	const { name } = useBusiness();
	const { location } = useLocation();
	const { receiptHeader, taxNumber, receiptFooter } = useWatch({ control });
	return (
		<Card role="group" aria-label={t("selling.receipts.preview")} gap="sm">
			<Text variant="brand" align="center">
				{name}
			</Text>
			<Text variant="caption" align="center">
				{[location.name, receiptHeader.trim(), taxNumber.trim()].filter(Boolean).join("\n")}
			</Text>
			<Divider />
			<Text variant="caption" tone="muted" align="center">
				{t("selling.receipts.body")}
			</Text>
			<Divider />
			<Text variant="caption" align="center">
				{receiptFooter.trim() || t("documents.thanks")}
			</Text>
		</Card>
	);
}

export default function ReceiptsScreen() {
	const stored = receiptSettingsSchema.parse(useBusiness());
	const form = useSchemaForm(receiptSettingsSchema, stored, save);
	const leave = useLeaveGuard(form.dirty);
	async function save(values, opened) {
		const changes = changedFields(opened, values).map((name) => [name, values[name]]);
		if (changes.length > 0) await send("business.update", Object.fromEntries(changes));
		toast(t("selling.receipts.saved"));
		leave();
	}
	const { control } = form;
	return (
		<Screen footer={<Button label={t("common.save")} busy={form.busy} onPress={form.submit} />}>
			<Preview control={control} />
			<FormField
				multiline
				control={control}
				name="receiptHeader"
				label={t("selling.receipts.header")}
				hint={t("selling.receipts.headerHint")}
			/>
			<FormField
				control={control}
				name="taxNumber"
				label={t("selling.receipts.taxNumber")}
				autoCorrect={false}
				hint={t("selling.receipts.taxNumberHint")}
			/>
			<FormField
				multiline
				control={control}
				name="receiptFooter"
				label={t("selling.receipts.footer")}
				placeholder={t("documents.thanks")}
			/>
		</Screen>
	);
}
