/** An amount in the business's currency. Takes `TextField`'s props, and a `sign` to go before it. */
import { CURRENCIES } from "@awning/core/base/currencies.js";
import { useBusiness } from "../../hooks/account/useBusiness.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { TextField } from "../ui/index.js";

export default function MoneyField({ sign, ...field }) {
	const { currency } = useBusiness();
	const { symbol } = useFormat();
	const prefix = sign ? `${sign} ${symbol}` : symbol;
	return <TextField numeric places={CURRENCIES[currency].digits} prefix={prefix} {...field} />;
}
