/** The scan's first step: what it does, how to take a good photo, and the other ways in. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import { useIsOffline } from "../../hooks/account/useBusiness.js";
import ConnectionNotice from "../notices/ConnectionNotice.jsx";
import PhotoChooser from "../photos/PhotoChooser.jsx";
import { ListRow, RowGroup, Screen, Stack, StepDots, Text } from "../ui/index.js";
import MenuSketch from "./MenuSketch.jsx";
import ScanFailure from "./ScanFailure.jsx";
import ScanProgress from "./ScanProgress.jsx";

export default function ScanStart({ scan }) {
	const navigation = useNavigation();
	const isOffline = useIsOffline();
	if (scan.reading) {
		return (
			<Screen>
				<StepDots count={3} step={1} />
				<ScanProgress photo={scan.reading} />
			</Screen>
		);
	}
	return (
		<Screen footer={<PhotoChooser primary disabled={isOffline} onPick={scan.read} />}>
			<StepDots count={3} step={1} />
			<ConnectionNotice message={t("scan.start.offline")} />
			{scan.failure ? <ScanFailure scan={scan} /> : <MenuSketch />}
			<Stack gap="xs">
				<Text role="heading" aria-level={2} variant="heading" align="center">
					{t("scan.start.title")}
				</Text>
				<Text tone="secondary" align="center">
					{t("scan.start.hint")}
				</Text>
			</Stack>
			<RowGroup>
				<ListRow
					icon="create-outline"
					title={t("scan.start.addManually")}
					onPress={() => navigation.replace("Product")}
				/>
				<ListRow
					icon="document-text-outline"
					title={t("scan.start.import")}
					onPress={() => navigation.replace("Import")}
				/>
			</RowGroup>
		</Screen>
	);
}
