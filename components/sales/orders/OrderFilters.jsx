/** Narrows the order history by words, days, payment method, seller and location. */
import { LIMITS } from "@awning/core/base/limits.js";
import { t } from "@awning/core/language/messages.js";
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
		{
			name: "payMethod",
			label: t("payment.method"),
			any: t("orders.filter.anyMethod"),
			options: kinds,
		},
		{
			name: "staffId",
			label: t("orders.filter.soldBy"),
			any: t("orders.filter.allStaff"),
			options: useMemberOptions(),
		},
		{
			name: "locationId",
			label: t("common.location"),
			any: t("common.allLocations"),
			options: useLocationOptions(),
		},
	];
	return (
		<Stack gap="sm">
			<SearchField
				label={t("orders.filter.search")}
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
