/** How one of a market's dates repeats, and what it costs. */
import { hasCosts } from "@awning/core/events/marketCosts.js";
import { t } from "@awning/core/language/messages.js";
import { useToday } from "../../hooks/account/useBusiness.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { formatDay } from "../../utils/format.js";
import { Fact } from "../ui/index.js";
import { describeCosts, describeRepeat } from "./marketWording.js";

export default function MarketFacts({ event }) {
	const today = useToday();
	const format = useFormat();
	const { repeat } = event;
	return (
		<>
			{repeat?.until > today ? (
				<Fact icon="repeat">
					{t("markets.repeat.withEnd", {
						repeat: describeRepeat(repeat),
						day: formatDay(repeat.until, today),
					})}
				</Fact>
			) : null}
			{hasCosts(event) ? <Fact icon="wallet-outline">{describeCosts(event, format)}</Fact> : null}
		</>
	);
}
