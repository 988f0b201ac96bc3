/** Home's way into Open and Close. The one that comes next is solid, and a done one says when. */
import { useNavigation } from "@react-navigation/native";
import { stepsTaken } from "@awning/core/day/daySteps.js";
import { t } from "@awning/core/language/messages.js";
import { useToday } from "../../hooks/account/useBusiness.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { Button, Row } from "../ui/index.js";

export default function DayButtons({ hasSold }) {
	const navigation = useNavigation();
	const format = useFormat();
	const records = useRecords("dayStep");
	const { location, closedReason } = useLocation();
	const place = { locationId: location.id, day: useToday() };
	if (closedReason) return null;
	const opened = stepsTaken(records, "open", place).at(-1);
	const [closed] = stepsTaken(records, "close", place);
	const isUnderWay = Boolean(opened) || hasSold;
	return (
		<Row wrap>
			<Button
				grow
				compact
				variant={isUnderWay || closed ? "secondary" : "primary"}
				icon={opened ? "checkmark" : "sunny-outline"}
				label={opened ? t("day.open.at", { time: format.time(opened.at) }) : t("screens.openDay")}
				onPress={() => navigation.navigate("OpenDay")}
			/>
			<Button
				grow
				compact
				variant={isUnderWay && !closed ? "primary" : "secondary"}
				icon={closed ? "checkmark" : "moon-outline"}
				label={closed ? t("day.close.at", { time: format.time(closed.at) }) : t("screens.closeDay")}
				onPress={() => navigation.navigate("CloseDay")}
			/>
		</Row>
	);
}
