/** The way to everything that has no tab of its own. */
import { can, isOwner } from "@awning/core/team/rights.js";
import { useMember } from "../../hooks/account/useBusiness.js";
import { useServices } from "../../hooks/data/useServices.js";
import { useLaterLists } from "../../hooks/sales/useLaterLists.js";
import { Columns, ListRow, Notice, RowSection, Screen } from "../ui/index.js";

const link = (route, title, subtitle, icon, right) => ({ route, title, subtitle, icon, right });

const WORKING_RIGHTS = ["sales", "inventory", "expenses"];

const SECTIONS = {
	Money: [
		link("Orders", "Orders", "Receipts, refunds and corrections", "receipt-outline", "sales"),
		link("Owed", "Owed", "Who has yet to pay, and how much", "hourglass-outline", "sales"),
		link("PreOrders", "Pre-orders", "Pickups to come, and deposits", "calendar-outline", "sales"),
		link("CashUp", "Cash-up", "Float, cash count and the day's report", "cash-outline", "sales"),
		link("Expenses", "Expenses", "Fees, gas, transport and the rest", "wallet-outline", "expenses"),
		link("Insights", "Insights", "Profit, margins and what sells", "stats-chart-outline", "owner"),
	],
	Planning: [
		link("Menu", "Menu", "Products, prices and recipes", "restaurant-outline", "owner"),
		link(
			"Deals",
			"Deals and discounts",
			"Set prices and named discounts",
			"pricetags-outline",
			"owner",
		),
		link("Events", "Events", "Markets, shifts and what to bring", "calendar-outline", "owner"),
		{
			...link("Shifts", "My shifts", "Where and when you're on", "calendar-outline"),
			isForStaff: true,
		},
	],
	Team: [
		link("Staff", "Staff", "Invites, rights and assignments", "people-outline", "owner"),
		link(
			"Lock",
			"Lock to selling",
			"Share this phone, behind a PIN",
			"lock-closed-outline",
			"owner",
		),
		link(
			"AuditLog",
			"Audit log",
			"Who voided, refunded or edited",
			"shield-checkmark-outline",
			"owner",
		),
	],
	Business: [
		link("Settings", "Settings", "Selling, this phone and your account", "settings-outline"),
		link("Locations", "Locations", "Where you sell, and what", "storefront-outline", "owner"),
		link("Plan", "Plan", "Compare and change plans", "ribbon-outline", "owner"),
	],
};

export default function MoreScreen({ navigation }) {
	const member = useMember();
	const { UpdateNotice } = useServices();
	const { hasOwed, hasPreOrders } = useLaterLists();
	const unused = { Owed: !hasOwed, PreOrders: !hasPreOrders };
	const isShown = ({ route, right, isForStaff }) =>
		!unused[route] && (isForStaff ? !isOwner(member) : !right || can(member, right));
	const section = (heading) =>
		SECTIONS[heading].some(isShown) ? (
			<RowSection title={heading}>
				{SECTIONS[heading].filter(isShown).map(({ route, title, subtitle, icon }) => (
					<ListRow
						key={route}
						title={title}
						subtitle={subtitle}
						icon={icon}
						onPress={() => navigation.navigate(route)}
					/>
				))}
			</RowSection>
		) : null;
	return (
		<Screen spread>
			{UpdateNotice ? <UpdateNotice /> : null}
			{WORKING_RIGHTS.some((right) => can(member, right)) ? null : (
				<Notice
					title="Nothing is open to you yet"
					message="Ask the owner for access to sales, inventory or expenses."
				/>
			)}
			<Columns>
				<>
					{section("Money")}
					{section("Planning")}
				</>
				<>
					{section("Business")}
					{section("Team")}
				</>
			</Columns>
		</Screen>
	);
}
