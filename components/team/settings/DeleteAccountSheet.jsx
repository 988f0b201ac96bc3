/** Deletes the account of an owner, a staff member or someone with no business, once they type a word. */
import { useState } from "react";
import { isOwner } from "@awning/core/team/rights.js";
import { useDeleteAccount } from "../../../hooks/account/useAccountActions.js";
import { useBusiness, useMember } from "../../../hooks/account/useBusiness.js";
import useSessionStore from "../../../src/stores/useSessionStore.js";
import { Button, Notice, Sheet, Text, TextField } from "../../ui/index.js";

const WORD = "DELETE";

function consequences(member, business) {
	// Before its first sync, a phone can't tell whether the account owns a business.
	if (!member)
		return {
			lost: "Your account is erased. So is any business that it owns, with all of its records.",
		};
	if (!isOwner(member)) {
		return {
			lost: `Your account is erased, with anything that this phone hasn't sent, and you leave ${business.name}.`,
			advice: "The business keeps the sales that you recorded, without your name.",
		};
	}
	return {
		lost: `${business.name} is erased with your account: every sale, product, recipe, stock record, expense and photo. Your staff are signed out.`,
		advice:
			"Export your records first if you need them. If you pay for a plan through an app store, cancel it there too.",
	};
}

export default function DeleteAccountSheet({ onClose }) {
	const email = useSessionStore(({ account }) => account?.email);
	const { lost, advice } = consequences(useMember(), useBusiness());
	const [typed, setTyped] = useState("");
	const [deleteAccount, busy] = useDeleteAccount();
	const footer = (
		<Button
			variant="danger"
			label="Delete for good"
			disabled={typed.trim().toUpperCase() !== WORD}
			busy={busy}
			onPress={deleteAccount}
		/>
	);
	return (
		<Sheet title="Delete your account?" subtitle={email} onClose={onClose} footer={footer}>
			<Notice tone="error" title="This can't be undone" message={lost} />
			{advice ? <Text tone="secondary">{advice}</Text> : null}
			<TextField
				label={`Type ${WORD} to confirm`}
				value={typed}
				onChange={setTyped}
				autoCapitalize="characters"
				autoCorrect={false}
			/>
		</Sheet>
	);
}
