/** Narrows the order history by words, days, payment method, seller and location. */
import { StyleSheet } from "react-native";
import { LIMITS } from "@awning/core/base/limits.js";
import { METHOD_OPTIONS } from "../../../constants/orderLooks.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useAll } from "../../../hooks/data/useRecords.js";
import { byName } from "../../../utils/format.js";
import { recordOptions } from "../../../utils/options.js";
import PeriodPicker from "../../history/PeriodPicker.jsx";
import { Row, SearchField, SelectField, Stack } from "../../ui/index.js";

export default function OrderFilters({ filters }) {
	const { locations } = useLocation();
	const sellers = useAll("member")
		.filter(({ status }) => status !== "invited")
		.sort(byName);
	const select = (key, label, any, options) =>
		options.length > 1 ? (
			<SelectField
				hideLabel
				label={label}
				options={[{ value: "", label: any }, ...options]}
				value={filters[key]}
				onChange={(value) => filters.choose({ [key]: value })}
				style={styles.select}
			/>
		) : null;
	return (
		<Stack gap="sm">
			<SearchField
				label="Search orders"
				maxLength={LIMITS.nameLength}
				value={filters.typed}
				onChange={filters.setTyped}
			/>
			<PeriodPicker period={filters.period} withAnyDay />
			<Row wrap>
				{select("payMethod", "Payment method", "Any method", METHOD_OPTIONS)}
				{select("staffId", "Sold by", "All staff", recordOptions(sellers))}
				{select("locationId", "Location", "All locations", recordOptions(locations))}
			</Row>
		</Stack>
	);
}

const styles = StyleSheet.create({ select: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });
