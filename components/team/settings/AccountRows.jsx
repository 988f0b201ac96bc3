/** Who is signed in, and the ways out. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { isOwner } from "@awning/core/team/rights.js";
import { useSignOut, useSignOutOthers } from "../../../hooks/account/useAccountActions.js";
import { useIsOffline, useMember } from "../../../hooks/account/useBusiness.js";
import { usePrivacyPolicy } from "../../../hooks/account/usePrivacyPolicy.js";
import DeleteAccountSheet from "./DeleteAccountSheet.jsx";
import { ListRow, RowSection } from "../../ui/index.js";

export default function AccountRows() {
	const navigation = useNavigation();
	const member = useMember();
	const isOffline = useIsOffline();
	const [signOut] = useSignOut();
	const [signOutOthers] = useSignOutOthers();
	const openPrivacyPolicy = usePrivacyPolicy();
	const [isDeleting, setDeleting] = useState(false);
	const rename = () => navigation.navigate("Member", { memberId: member.id });
	const needsServer = {
		chevron: false,
		disabled: isOffline,
		subtitle: isOffline && t("settings.needsConnection"),
	};
	return (
		<>
			<RowSection title={t("settings.account")}>
				<ListRow
					icon="person-outline"
					title={member.name}
					subtitle={member.email}
					onPress={isOwner(member) ? rename : undefined}
				/>
				<ListRow
					icon="log-out-outline"
					tone="neutral"
					title={t("settings.signOut.action")}
					chevron={false}
					onPress={signOut}
				/>
				<ListRow
					icon="phone-portrait-outline"
					tone="neutral"
					title={t("settings.otherPhones.title")}
					onPress={signOutOthers}
					{...needsServer}
				/>
				<ListRow
					icon="shield-checkmark-outline"
					tone="neutral"
					title={t("settings.privacy.title")}
					onPress={openPrivacyPolicy}
				/>
				<ListRow
					danger
					icon="trash-outline"
					title={t("settings.delete.title")}
					onPress={() => setDeleting(true)}
					{...needsServer}
				/>
			</RowSection>
			{isDeleting ? <DeleteAccountSheet onClose={() => setDeleting(false)} /> : null}
		</>
	);
}
