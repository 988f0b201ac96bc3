/** Settings that have screens of their own. Of these, staff have only Printer and Sync. */
import { useNavigation } from "@react-navigation/native";
import { planOf } from "@awning/core/team/plans.js";
import { useBusiness, useCan } from "../../../hooks/account/useBusiness.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useSyncStatus } from "../../../hooks/data/useSyncStatus.js";
import usePrinterStore from "../../../src/stores/usePrinterStore.js";
import { ListRow, RowSection } from "../../ui/index.js";

function Link({ to, ...row }) {
	const navigation = useNavigation();
	return <ListRow {...row} onPress={() => navigation.navigate(to)} />;
}

export default function SettingsLinks() {
	const business = useBusiness();
	const { locations } = useLocation();
	const status = useSyncStatus();
	const isOwner = useCan("owner");
	const sells = useCan("sales");
	const printerName = usePrinterStore(
		({ printer }) => printer?.name ?? "Receipts and kitchen tickets",
	);
	const sync = <Link to="Sync" icon="sync-outline" title="Sync" subtitle={status.label} />;
	const printer = <Link to="Printer" icon="print-outline" title="Printer" subtitle={printerName} />;
	if (!isOwner) {
		return (
			<>
				{sells ? <RowSection title="Selling">{printer}</RowSection> : null}
				<RowSection title="Data">{sync}</RowSection>
			</>
		);
	}
	return (
		<>
			<RowSection title="Selling">
				<Link
					to="Payments"
					icon="card-outline"
					title="Payments"
					subtitle="Methods, fees, tips and cash rounding"
				/>
				<Link
					to="Tax"
					icon="calculator-outline"
					title="Tax"
					subtitle="Rates, and eat in or takeaway"
				/>
				<Link
					to="Receipts"
					icon="receipt-outline"
					title="Receipts"
					subtitle="Header, footer and tax number"
				/>
				{printer}
			</RowSection>
			<RowSection title="Locations and plan">
				<Link
					to="Locations"
					icon="storefront-outline"
					title="Locations"
					subtitle={`${locations.length} open`}
				/>
				<Link
					to="LocationPrices"
					icon="pricetags-outline"
					title="Prices per location"
					subtitle="What each location charges"
				/>
				<Link to="Plan" icon="ribbon-outline" title="Plan" subtitle={planOf(business).name} />
			</RowSection>
			<RowSection title="Data">
				<Link
					to="MenuScan"
					icon="scan-outline"
					title="Scan a menu"
					subtitle="Add products from a photo"
				/>
				<Link
					to="Import"
					icon="download-outline"
					title="Import"
					subtitle="A menu, costs or past sales, from a file"
				/>
				<Link to="Export" icon="share-outline" title="Export" subtitle="Your records, as CSV" />
				{sync}
			</RowSection>
		</>
	);
}
