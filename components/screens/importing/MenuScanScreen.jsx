/** From a photo of a printed menu to products that are ready to sell. */
import { useLayoutEffect } from "react";
import { t } from "@awning/core/language/messages.js";
import { useMenuScan } from "../../../hooks/importing/useMenuScan.js";
import Finished from "../../importing/Finished.jsx";
import ScanReview from "../../importing/ScanReview.jsx";
import ScanStart from "../../importing/ScanStart.jsx";
import { Button } from "../../ui/index.js";

export default function MenuScanScreen({ navigation, route }) {
	const scan = useMenuScan();
	const hasDrafts = scan.drafts.length > 0;
	const canSkip = route.params?.isOffer && !hasDrafts;
	useLayoutEffect(() => {
		const skip = () => (
			<Button variant="ghost" label={t("common.skip")} onPress={() => navigation.goBack()} />
		);
		navigation.setOptions({ headerRight: canSkip ? skip : undefined });
	}, [navigation, canSkip]);

	if (scan.savedCount > 0) {
		return (
			<Finished
				title={t("scan.done.title", { count: scan.savedCount })}
				message={t("scan.done.message")}
				secondaryAction={{ label: t("scan.done.seeMenu"), onPress: () => navigation.popTo("Menu") }}
			/>
		);
	}
	return hasDrafts ? <ScanReview scan={scan} /> : <ScanStart scan={scan} />;
}
