/** The way to everything that has no tab of its own. */
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { can, isOwner } from "@awning/core/team/rights.js";
import { useMember } from "../../hooks/account/useBusiness.js";
import { useServices } from "../../hooks/data/useServices.js";
import { useLaterLists } from "../../hooks/sales/useLaterLists.js";
import { Columns, ListRow, Notice, RowSection, Screen } from "../ui/index.js";

const link = (route, title, subtitle, icon, right) => ({ route, title, subtitle, icon, right });

const WORKING_RIGHTS = ["sales", "inventory", "expenses"];

const SECTIONS = translated({
	money: [
		link("Orders", phrase("common.orders"), phrase("more.orders"), "receipt-outline", "sales"),
		link("Owed", phrase("screens.owed"), phrase("more.owed"), "hourglass-outline", "sales"),
		link(
			"PreOrders",
			phrase("common.preOrders"),
			phrase("more.preOrders"),
			"calendar-outline",
			"sales",
		),
		link("CashUp", phrase("screens.cashUp"), phrase("more.cashUp"), "cash-outline", "sales"),
		link(
			"Expenses",
			phrase("common.expenses"),
			phrase("more.expenses"),
			"wallet-outline",
			"expenses",
		),
		link(
			"Insights",
			phrase("common.insights"),
			phrase("more.insights"),
			"stats-chart-outline",
			"owner",
		),
	],
	planning: [
		link("Menu", phrase("common.menu"), phrase("more.menu"), "restaurant-outline", "owner"),
		link("Deals", phrase("screens.deals"), phrase("more.deals"), "pricetags-outline", "owner"),
		link("Events", phrase("common.events"), phrase("more.events"), "calendar-outline", "owner"),
		{
			...link("Shifts", phrase("screens.shifts"), phrase("more.shifts"), "calendar-outline"),
			isForStaff: true,
		},
	],
	team: [
		link("Staff", phrase("common.staff"), phrase("more.staff"), "people-outline", "owner"),
		link("Lock", phrase("screens.lock"), phrase("more.lock"), "lock-closed-outline", "owner"),
		link(
			"AuditLog",
			phrase("screens.auditLog"),
			phrase("more.auditLog"),
			"shield-checkmark-outline",
			"owner",
		),
	],
	business: [
		link("Settings", phrase("common.settings"), phrase("more.settings"), "settings-outline"),
		link(
			"Locations",
			phrase("common.locations"),
			phrase("more.locations"),
			"storefront-outline",
			"owner",
		),
		link("Plan", phrase("screens.plan"), phrase("more.plan"), "ribbon-outline", "owner"),
	],
});

export default function MoreScreen({ navigation }) {
	const member = useMember();
	const { UpdateNotice } = useServices();
	const { hasOwed, hasPreOrders } = useLaterLists();
	const unused = { Owed: !hasOwed, PreOrders: !hasPreOrders };
	const isShown = ({ route, right, isForStaff }) =>
		!unused[route] && (isForStaff ? !isOwner(member) : !right || can(member, right));
	const section = (heading, links) =>
		links.some(isShown) ? (
			<RowSection title={heading}>
				{links.filter(isShown).map(({ route, title, subtitle, icon }) => (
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
				<Notice title={t("more.noRights")} message={t("more.noRightsAdvice")} />
			)}
			<Columns>
				<>
					{section(t("more.money"), SECTIONS.money)}
					{section(t("more.planning"), SECTIONS.planning)}
				</>
				<>
					{section(t("settings.business"), SECTIONS.business)}
					{section(t("more.team"), SECTIONS.team)}
				</>
			</Columns>
		</Screen>
	);
}
