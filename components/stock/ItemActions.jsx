/** The foot of an item's page: add stock, remove some, or move it to another location. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useCan, useFeature } from "../../hooks/account/useBusiness.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { toast } from "../../src/stores/useToastStore.js";
import TransferSheet from "./TransferSheet.jsx";
import { Button, Row } from "../ui/index.js";
import AdjustSheet from "./AdjustSheet.jsx";

export default function ItemActions({ item }) {
	const navigation = useNavigation();
	const isOwner = useCan("owner");
	const { locations } = useLocation();
	const moreLocations = useFeature("locations");
	const [sheet, setSheet] = useState(null);
	const close = () => setSheet(null);

	function transfer() {
		if (locations.length > 1) return setSheet("transfer");
		if (!moreLocations.allowed) return moreLocations.offer();
		toast(t("stock.transfer.needsLocation"), { tone: "info" });
		return navigation.navigate("Locations");
	}

	return (
		<Row wrap>
			<Button
				grow
				compact
				variant="secondary"
				label={t("stock.adjust.takeOut")}
				onPress={() => setSheet("remove")}
			/>
			{isOwner || locations.length > 1 ? (
				<Button
					grow
					compact
					variant="secondary"
					label={t("stock.transfer.action")}
					onPress={transfer}
				/>
			) : null}
			<Button grow compact label={t("stock.adjust.add")} onPress={() => setSheet("add")} />
			{sheet === "transfer" ? <TransferSheet itemId={item.id} onClose={close} /> : null}
			{sheet === "add" || sheet === "remove" ? (
				<AdjustSheet item={item} adds={sheet === "add"} onClose={close} />
			) : null}
		</Row>
	);
}
