/** One location's page for customers: its switch and, once it is on, its link and poster. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useIsOffline } from "../../../hooks/account/useBusiness.js";
import { useClosedReason } from "../../../hooks/account/useLocation.js";
import { useCustomerPage } from "../../../hooks/team/useCustomerPage.js";
import { posterDocument } from "../../../src/documents/poster.js";
import DocumentSheet from "../../documents/DocumentSheet.jsx";
import { Card, ListRow, Notice, QrCode, RowGroup, SwitchRow, Text } from "../../ui/index.js";

export default function CustomerPageSettings({ location }) {
	const isOffline = useIsOffline();
	const closedReason = useClosedReason(location.id);
	const page = useCustomerPage(location);
	const [showsPoster, setShowsPoster] = useState(false);
	const { link } = page;
	if (closedReason)
		return <Notice tone="warning" icon="lock-closed-outline" message={closedReason} />;
	return (
		<>
			{isOffline ? (
				<Notice
					tone="warning"
					icon="cloud-offline-outline"
					message={t("customerPage.needsConnection")}
				/>
			) : null}
			<RowGroup>
				<SwitchRow
					icon="globe-outline"
					label={t("customerPage.switch")}
					hint={t("customerPage.switchHint")}
					value={location.showsPage}
					disabled={isOffline || page.isSwitching}
					onChange={page.switchPage}
				/>
			</RowGroup>
			{link ? (
				<>
					<Card gap="md">
						<QrCode link={link} label={t("customerPage.codeLabel")} size={176} />
						<Text variant="caption" tone="secondary" align="center" selectable>
							{link}
						</Text>
					</Card>
					<RowGroup>
						<ListRow
							icon="print-outline"
							title={t("customerPage.poster")}
							subtitle={t("customerPage.posterHint")}
							onPress={() => setShowsPoster(true)}
						/>
						<ListRow
							icon="share-outline"
							title={t("customerPage.share")}
							chevron={false}
							onPress={page.share}
						/>
						<ListRow
							icon="open-outline"
							title={t("customerPage.open")}
							chevron={false}
							onPress={() => page.open(link)}
						/>
						<ListRow
							icon="tv-outline"
							title={t("customerPage.openWide")}
							subtitle={t("customerPage.wideHint")}
							chevron={false}
							onPress={() => page.open(page.wideLink)}
						/>
						<ListRow
							danger
							icon="refresh-outline"
							title={t("customerPage.replace")}
							chevron={false}
							disabled={isOffline}
							onPress={page.replaceLink}
						/>
					</RowGroup>
				</>
			) : null}
			<Text variant="caption" tone="secondary">
				{t("customerPage.whatShows")}
			</Text>
			{link && showsPoster ? (
				<DocumentSheet
					title={t("customerPage.poster")}
					documentOf={(context) => posterDocument(location, link, context)}
					onClose={() => setShowsPoster(false)}
				/>
			) : null}
		</>
	);
}
