/** The team, the stalls, the plan and the settings. */
import { phrase } from "@awning/core/language/messages.js";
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
	{
		name: "Staff",
		title: phrase("common.staff"),
		component: StaffScreen,
		right: "owner",
	},
	{
		name: "Member",
		title: phrase("common.staff"),
		component: MemberScreen,
		right: "owner",
		idParam: "memberId?",
		kind: "member",
	},
	{
		name: "HeldSales",
		title: phrase("screens.heldWork"),
		component: HeldSalesScreen,
		right: "owner",
	},
	{
		name: "Locations",
		title: phrase("common.locations"),
		component: LocationsScreen,
		right: "owner",
	},
	{
		name: "Location",
		title: phrase("common.location"),
		component: LocationScreen,
		right: "owner",
		idParam: "locationId",
		kind: "location",
	},
	{
		name: "LocationPrices",
		title: phrase("common.pricesPerLocation"),
		component: LocationPricesScreen,
		right: "owner",
		idParam: "locationId?",
		kind: "location",
	},
	{
		name: "Payments",
		title: phrase("screens.payments"),
		component: PaymentsScreen,
		right: "owner",
	},
	{ name: "Tax", title: phrase("common.tax"), component: TaxScreen, right: "owner" },
	{
		name: "Receipts",
		title: phrase("screens.receipts"),
		component: ReceiptsScreen,
		right: "owner",
	},
	{
		name: "CustomerPage",
		title: phrase("customerPage.title"),
		component: CustomerPageScreen,
		right: "owner",
	},
	{
		name: "Printer",
		title: phrase("screens.printer"),
		component: PrinterScreen,
		right: "sales",
		whenLocked: true,
	},
	{
		name: "Plan",
		title: phrase("screens.plan"),
		component: PlanScreen,
		right: "owner",
	},
	{ name: "Settings", title: phrase("common.settings"), component: SettingsScreen },
];
