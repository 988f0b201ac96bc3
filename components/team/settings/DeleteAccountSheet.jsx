/** Deletes the account of an owner, a staff member or someone with no business, once they type a word. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { isOwner } from "@awning/core/team/rights.js";
import { useDeleteAccount } from "../../../hooks/account/useAccountActions.js";
import { useBusiness, useMember } from "../../../hooks/account/useBusiness.js";
import useSessionStore from "../../../src/stores/useSessionStore.js";
import { Button, Notice, Sheet, Text, TextField } from "../../ui/index.js";

function consequences(member, business) {
	// Before its first sync, a phone can't tell whether the account owns a business.
	if (!member)
		return {
			lost: t("settings.delete.unknownLoses"),
		};
	if (!isOwner(member)) {
		return {
			lost: t("settings.delete.staffLoses", { business: business.name }),
			advice: t("settings.delete.staffAdvice"),
		};
	}
	return {
		lost: t("settings.delete.ownerLoses", { business: business.name }),
		advice: t("settings.delete.ownerAdvice"),
	};
}

export default function DeleteAccountSheet({ onClose }) {
	const email = useSessionStore(({ account }) => account?.email);
	const { lost, advice } = consequences(useMember(), useBusiness());
	const word = t("settings.delete.word");
	const [typed, setTyped] = useState("");
	const [deleteAccount, busy] = useDeleteAccount();
	const footer = (
		<Button
			variant="danger"
			label={t("settings.delete.action")}
			disabled={typed.trim().toUpperCase() !== word}
			busy={busy}
			onPress={deleteAccount}
		/>
	);
	return (
		<Sheet title={t("settings.delete.question")} subtitle={email} onClose={onClose} footer={footer}>
			<Notice tone="error" title={t("settings.delete.final")} message={lost} />
			{advice ? <Text tone="secondary">{advice}</Text> : null}
			<TextField
				label={t("settings.delete.typeWord", { word })}
				value={typed}
				onChange={setTyped}
				autoCapitalize="characters"
				autoCorrect={false}
			/>
		</Sheet>
	);
}
