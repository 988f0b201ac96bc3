/** The team, the stalls, the plan and the settings. */
import CustomerPageScreen from "../../components/screens/team/CustomerPageScreen.jsx";
import HeldSalesScreen from "../../components/screens/sync/HeldSalesScreen.jsx";
import LocationPricesScreen from "../../components/screens/team/LocationPricesScreen.jsx";
import LocationScreen from "../../components/screens/team/LocationScreen.jsx";
import LocationsScreen from "../../components/screens/team/LocationsScreen.jsx";
import MemberScreen from "../../components/screens/team/MemberScreen.jsx";
import PaymentsScreen from "../../components/screens/sales/PaymentsScreen.jsx";
import PlanScreen from "../../components/screens/team/PlanScreen.jsx";
import PrinterScreen from "../../components/screens/sales/PrinterScreen.jsx";
import ReceiptsScreen from "../../components/screens/sales/ReceiptsScreen.jsx";
import StaffScreen from "../../components/screens/team/StaffScreen.jsx";
import SettingsScreen from "../../components/screens/team/SettingsScreen.jsx";
import TaxScreen from "../../components/screens/sales/TaxScreen.jsx";

export default [
	{ name: "Staff", title: "Staff", component: StaffScreen, right: "owner" },
	{
		name: "Member",
		title: "Staff",
		component: MemberScreen,
		right: "owner",
		idParam: "memberId?",
		kind: "member",
	},
	{ name: "HeldSales", title: "Held work", component: HeldSalesScreen, right: "owner" },
	{ name: "Locations", title: "Locations", component: LocationsScreen, right: "owner" },
	{
		name: "Location",
		title: "Location",
		component: LocationScreen,
		right: "owner",
		idParam: "locationId",
		kind: "location",
	},
	{
		name: "LocationPrices",
		title: "Prices per location",
		component: LocationPricesScreen,
		right: "owner",
		idParam: "locationId?",
		kind: "location",
	},
	{ name: "Payments", title: "Payments", component: PaymentsScreen, right: "owner" },
	{ name: "Tax", title: "Tax", component: TaxScreen, right: "owner" },
	{ name: "Receipts", title: "Receipts", component: ReceiptsScreen, right: "owner" },
	{ name: "CustomerPage", title: "Customer page", component: CustomerPageScreen, right: "owner" },
	{ name: "Printer", title: "Printer", component: PrinterScreen, right: "sales", whenLocked: true },
	{ name: "Plan", title: "Plan", component: PlanScreen, right: "owner" },
	{ name: "Settings", title: "Settings", component: SettingsScreen },
];
