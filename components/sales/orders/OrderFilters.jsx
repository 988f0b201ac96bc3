/** Narrows the order history by words, days, payment method, seller and location. */
import { LIMITS } from "@awning/core/base/limits.js";
import { kindsByName } from "@awning/core/sales/payMethods.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useLocationOptions, useMemberOptions } from "../../../hooks/data/useFilterOptions.js";
import FilterSelects from "../../history/FilterSelects.jsx";
import PeriodPicker from "../../history/PeriodPicker.jsx";
import { SearchField, Stack } from "../../ui/index.js";
import LaterLinks from "./LaterLinks.jsx";

export default function OrderFilters({ filters }) {
	const kinds = kindsByName(useBusiness()).map(({ kind, names }) => ({
		value: kind,
		label: names.join(", "),
	}));
	const selects = [
		{ name: "payMethod", label: "Payment method", any: "Any method", options: kinds },
		{ name: "staffId", label: "Sold by", any: "All staff", options: useMemberOptions() },
		{ name: "locationId", label: "Location", any: "All locations", options: useLocationOptions() },
	];
	return (
		<Stack gap="sm">
			<SearchField
				label="Search orders"
				maxLength={LIMITS.nameLength}
				value={filters.typed}
				onChange={filters.setTyped}
			/>
			{filters.isLocked ? (
				<LaterLinks />
			) : (
				<>
					<PeriodPicker period={filters.period} withAnyDay />
					<FilterSelects filters={filters} selects={selects} />
				</>
			)}
		</Stack>
	);
}
