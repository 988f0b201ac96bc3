/** Who is signed in, and the ways out. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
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
		subtitle: isOffline && "Needs a connection",
	};
	return (
		<>
			<RowSection title="Account">
				<ListRow
					icon="person-outline"
					title={member.name}
					subtitle={member.email}
					onPress={isOwner(member) ? rename : undefined}
				/>
				<ListRow
					icon="log-out-outline"
					tone="neutral"
					title="Sign out"
					chevron={false}
					onPress={signOut}
				/>
				<ListRow
					icon="phone-portrait-outline"
					tone="neutral"
					title="Sign out other phones"
					onPress={signOutOthers}
					{...needsServer}
				/>
				<ListRow
					icon="shield-checkmark-outline"
					tone="neutral"
					title="Privacy policy"
					onPress={openPrivacyPolicy}
				/>
				<ListRow
					danger
					icon="trash-outline"
					title="Delete account"
					onPress={() => setDeleting(true)}
					{...needsServer}
				/>
			</RowSection>
			{isDeleting ? <DeleteAccountSheet onClose={() => setDeleting(false)} /> : null}
		</>
	);
}
