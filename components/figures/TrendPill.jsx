/** A change in percent, as an arrow, a colour and words. */
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { Pill } from "../ui/index.js";

export default function TrendPill({ percent }) {
	const size = useFormat().percent(Math.abs(percent));
	if (percent > 0)
		return <Pill tone="success" icon="trending-up" label={t("ui.trend.up", { percent: size })} />;
	if (percent < 0)
		return <Pill tone="error" icon="trending-down" label={t("ui.trend.down", { percent: size })} />;
	return <Pill icon="remove" label={t("ui.trend.level")} />;
}
