/** A change in percent, as an arrow, a colour and words. */
import { useFormat } from "../../hooks/data/useFormat.js";
import { Pill } from "../ui/index.js";

export default function TrendPill({ percent }) {
	const size = useFormat().percent(Math.abs(percent));
	if (percent > 0) return <Pill tone="success" icon="trending-up" label={`Up ${size}`} />;
	if (percent < 0) return <Pill tone="error" icon="trending-down" label={`Down ${size}`} />;
	return <Pill icon="remove" label="Level" />;
}
