/** A market in a list, with when it is next on and what it costs. It opens the market. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import { useToday } from "../../hooks/account/useBusiness.js";
import { formatDay } from "../../utils/format.js";
import { ListRow } from "../ui/index.js";
import MarketFacts from "./MarketFacts.jsx";

export default function MarketRow({ market }) {
	const navigation = useNavigation();
	const today = useToday();
	const { startDate, endDate } = market.current;
	const day = formatDay(startDate, today);
	return (
		<ListRow
			icon="location-outline"
			title={market.name}
			subtitle={endDate < today ? t("markets.lastDate", { day }) : t("markets.nextDate", { day })}
			onPress={() => navigation.navigate("Market", marketRoute(market))}
		>
			<MarketFacts event={market.current} />
		</ListRow>
	);
}

/** The Market screen's params. One of its dates finds it again after it is renamed. */
export const marketRoute = ({ id, current }) => ({ marketId: id, eventId: current.id });
