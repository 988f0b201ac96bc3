/** Sales and other work that couldn't be recorded as they came, for the owner to accept or dismiss. */
import { t } from "@awning/core/language/messages.js";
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
			<ConnectionNotice message={t("sync.held.connect")} />
			<Stack gap="xs">
				<Text variant="overline" tone="secondary">
					{t("sync.held.waiting", { work: heldWords(sales) })}
				</Text>
				{heldTotals(sales).map(({ currency, total }) => (
					<Text key={currency} variant="amount" fit>
						{t("sync.held.inSales", { amount: format.money(total, currency) })}
					</Text>
				))}
				<Text variant="caption" tone="secondary">
					{t("sync.held.notCounted")}
				</Text>
			</Stack>
		</Stack>
	);
}

/** Work that needs a plan offers that plan until the business has it. */
function AcceptButton({ feature, ...button }) {
	const business = useBusiness();
	if (!feature || hasFeature(business, feature)) {
		return <Button compact icon="checkmark" label={t("sync.held.accept")} {...button} />;
	}
	const plan = planWith(feature);
	return (
		<Button
			compact
			grow
			variant="secondary"
			icon="lock-closed-outline"
			label={t("sync.held.needsPlan", { plan: plan.name })}
			onPress={() => offerUpgrade(plan.id)}
		/>
	);
}

export default function HeldSalesScreen({ navigation }) {
	const { sales, decide, busy, isDeciding } = useHeldSales();
	const isOffline = useIsOffline();
	const deciding = (verdict, id) => ({
		grow: true,
		// One decision runs at a time, and it lasts until the sync after it has ended.
		disabled: isOffline || busy,
		busy: isDeciding(verdict, id),
		onPress() {
			shieldNextRow();
			decide(verdict, id);
		},
	});
	const footer = sales.length > 1 && (
		<Row gap="sm">
			<Button variant="secondary" label={t("sync.held.dismissAll")} {...deciding("dismiss")} />
			<Button label={t("sync.held.acceptAll")} {...deciding("accept")} />
		</Row>
	);
	const renderSale = ({ item }) => (
		<HeldSaleCard held={item}>
			<Row gap="sm">
				<Button
					compact
					variant="danger"
					label={t("sync.held.dismiss")}
					{...deciding("dismiss", item.id)}
				/>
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
						title={t("sync.held.empty")}
						message={t("sync.held.emptyAdvice")}
						action={{ label: t("common.done"), onPress: () => navigation.goBack() }}
					/>
				}
			/>
		</Screen>
	);
}
