/** Sales and other work that couldn't be recorded as they came, for the owner to accept or dismiss. */
import { heldTotals } from "@awning/core/sync/heldSummaries.js";
import { hasFeature, planWith } from "@awning/core/team/plans.js";
import { useBusiness, useIsOffline } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useHeldSales } from "../../../hooks/sync/useHeldSales.js";
import { offerUpgrade } from "../../../src/stores/useUpgradeStore.js";
import { heldWords } from "../../../utils/heldWords.js";
import ConnectionNotice from "../../notices/ConnectionNotice.jsx";
import HeldSaleCard from "../../sync/HeldSaleCard.jsx";
import {
	Button,
	EmptyState,
	List,
	Row,
	Screen,
	shieldNextRow,
	Stack,
	Text,
} from "../../ui/index.js";

function Overview({ sales }) {
	const format = useFormat();
	return (
		<Stack gap="md">
			<ConnectionNotice to="accept or dismiss these" />
			<Stack gap="xs">
				<Text variant="overline" tone="secondary">
					{heldWords(sales)} waiting
				</Text>
				{heldTotals(sales).map(({ currency, total }) => (
					<Text key={currency} variant="amount" fit>
						{`${format.money(total, currency)} in sales`}
					</Text>
				))}
				<Text variant="caption" tone="secondary">
					Not in your figures yet. What you accept counts on the day it happened, with any changes
					listed under it.
				</Text>
			</Stack>
		</Stack>
	);
}

/** Work that needs a plan offers that plan until the business has it. */
function AcceptButton({ feature, ...button }) {
	const business = useBusiness();
	if (!feature || hasFeature(business, feature)) {
		return <Button compact icon="checkmark" label="Accept" {...button} />;
	}
	const plan = planWith(feature);
	return (
		<Button
			compact
			grow
			variant="secondary"
			icon="lock-closed-outline"
			label={`Needs ${plan.name}`}
			onPress={() => offerUpgrade(plan.id)}
		/>
	);
}

export default function HeldSalesScreen({ navigation }) {
	const { sales, decide, isDeciding } = useHeldSales();
	const isOffline = useIsOffline();
	const deciding = (verdict, id) => ({
		grow: true,
		disabled: isOffline,
		busy: isDeciding(verdict, id),
		onPress() {
			shieldNextRow();
			decide(verdict, id);
		},
	});
	const footer = sales.length > 1 && (
		<Row gap="sm">
			<Button variant="secondary" label="Dismiss all" {...deciding("dismiss")} />
			<Button label="Accept all" {...deciding("accept")} />
		</Row>
	);
	const renderSale = ({ item }) => (
		<HeldSaleCard held={item}>
			<Row gap="sm">
				<Button compact variant="danger" label="Dismiss" {...deciding("dismiss", item.id)} />
				{item.sale || item.change ? (
					<AcceptButton
						feature={item.change?.feature}
						variant={footer ? "secondary" : "primary"}
						{...deciding("accept", item.id)}
					/>
				) : null}
			</Row>
		</HeldSaleCard>
	);
	return (
		<Screen scroll={false} footer={footer}>
			<List
				gap="md"
				data={sales}
				renderItem={renderSale}
				initialNumToRender={4}
				header={sales.length > 0 && <Overview sales={sales} />}
				empty={
					<EmptyState
						icon="checkmark-done-outline"
						tone="success"
						title="Nothing is waiting"
						message="Sales, cash entries, expenses and stock changes wait here when they can't be recorded, such as from someone you removed."
						action={{ label: "Done", onPress: () => navigation.goBack() }}
					/>
				}
			/>
		</Screen>
	);
}
