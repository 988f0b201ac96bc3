/** What to bring to an event: products, batches to prepare, materials, and what to buy. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { isPositive } from "@awning/core/base/decimal.js";
import { isOutdated } from "@awning/core/events/eventPlan.js";
import { daysOf } from "@awning/core/events/events.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { useFeature, useToday } from "../../hooks/account/useBusiness.js";
import { useEventPlan } from "../../hooks/events/useEventPlan.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useServices } from "../../hooks/data/useServices.js";
import { useAction } from "../../hooks/forms/useAction.js";
import { listLines } from "../../src/documents/receipt.js";
import { formatDays } from "../../utils/format.js";
import {
	Button,
	Card,
	EmptyState,
	LedgerRow,
	List,
	Notice,
	Row,
	Screen,
	Segments,
	Skeleton,
	Stack,
	Text,
} from "../ui/index.js";
import BreakEvenAhead from "./BreakEvenAhead.jsx";
import ClashNotices from "./ClashNotices.jsx";
import EventFacts from "./EventFacts.jsx";
import ForecastCard from "./ForecastCard.jsx";
import { BatchRow, MaterialRow, ShoppingRow } from "./PlanItemRows.jsx";
import PlanProductRow from "./PlanProductRow.jsx";
import UndeductedNotice from "./UndeductedNotice.jsx";
import { planText } from "./wording.js";

const PARTS = translated({
	products: {
		label: phrase("eventPlan.products.title"),
		rowsOf: (plan) => plan.products,
		counts: ({ qty }) => isPositive(qty),
		empty: {
			icon: "restaurant-outline",
			title: phrase("eventPlan.products.empty"),
			message: phrase("eventPlan.products.emptyHint"),
		},
	},
	batches: {
		label: phrase("eventPlan.batches.title"),
		rowsOf: (plan) => plan.batches,
		counts: ({ count }) => isPositive(count),
		ItemRow: BatchRow,
		empty: {
			icon: "flame-outline",
			title: phrase("eventPlan.batches.empty"),
			message: phrase("eventPlan.batches.emptyHint"),
		},
	},
	materials: {
		label: phrase("eventPlan.materials.title"),
		rowsOf: (plan) => plan.materials,
		ItemRow: MaterialRow,
		empty: {
			icon: "cube-outline",
			title: phrase("eventPlan.materials.empty"),
			message: phrase("eventPlan.materials.emptyHint"),
		},
	},
	shopping: {
		label: phrase("eventPlan.shopping.title"),
		rowsOf: (plan) => plan.shopping.lines,
		ItemRow: ShoppingRow,
		empty: {
			icon: "basket-outline",
			title: phrase("eventPlan.shopping.empty"),
			message: phrase("eventPlan.shopping.emptyHint"),
		},
	},
});

function SavedPlanNotice({ planner: { plan, history, isForOtherDates, reestimate } }) {
	if (isForOtherDates) {
		return (
			<Notice
				tone="warning"
				title={t("eventPlan.saved.otherDates")}
				message={t("eventPlan.saved.otherDatesHint")}
				action={{ label: t("eventPlan.saved.redo"), onPress: () => reestimate({ overrides: {} }) }}
			/>
		);
	}
	if (!isOutdated(plan.products) || history.error || history.loading) return null;
	return (
		<Notice
			title={t("eventPlan.saved.outdated")}
			message={t("eventPlan.saved.outdatedHint")}
			action={{ label: t("eventPlan.saved.useNew"), onPress: () => reestimate() }}
		/>
	);
}

function PreOrderedNotice({ dishes }) {
	const navigation = useNavigation();
	if (dishes.length === 0) return null;
	return (
		<Notice
			icon="calendar-outline"
			title={t("eventPlan.preOrders.title")}
			message={t("eventPlan.preOrders.included", { dishes: listLines(dishes) })}
			action={{
				label: t("eventPlan.preOrders.open"),
				onPress: () => navigation.navigate("PreOrders"),
			}}
		/>
	);
}

function PlanHeader({ event, planner, part, onPart }) {
	const { plan, forecast } = planner;
	const isAhead = event.startDate >= useToday();
	const format = useFormat();
	const options = Object.entries(PARTS).map(([value, { label, rowsOf, counts = Boolean }]) => ({
		value,
		label,
		count: rowsOf(plan).filter(counts).length,
	}));
	return (
		<Stack gap="md">
			<EventFacts event={event} />
			<ClashNotices event={event} />
			<ForecastCard event={event} planner={planner} />
			<SavedPlanNotice planner={planner} />
			<PreOrderedNotice dishes={plan.preOrdered} />
			<UndeductedNotice event={event} materials={plan.materials} />
			{isAhead ? <BreakEvenAhead event={event} forecast={forecast} /> : null}
			<Segments label={t("eventPlan.parts")} options={options} value={part} onChange={onPart} />
			{part !== "products" && forecast.progress ? (
				<Text variant="caption" tone="secondary">
					{t("eventPlan.restOfEvent")}
				</Text>
			) : null}
			{part === "shopping" && plan.shopping.lines.length > 0 ? (
				<Card>
					<LedgerRow
						total
						label={t("eventPlan.shopping.cost")}
						value={format.money(plan.shopping.total)}
					/>
				</Card>
			) : null}
		</Stack>
	);
}

export default function PlanTab({ event, planEdits }) {
	const navigation = useNavigation();
	const planner = useEventPlan(event, planEdits);
	const { plan, forecast, isSaved } = planner;
	const savedPlans = useFeature("savedPlans");
	const [part, setPart] = useState("products");
	const { rowsOf, ItemRow, empty } = PARTS[part];
	const format = useFormat();
	const { sharing } = useServices();
	const [share] = useAction(() => {
		const title = t("eventPlan.share.title", { name: event.name, days: formatDays(daysOf(event)) });
		return sharing.shareText({ title, text: planText(plan, { title, format }) });
	});

	if (planner.history.loading && !forecast.estimate.basis) {
		return (
			<Screen>
				<Skeleton />
			</Screen>
		);
	}

	const openItem = (item) => navigation.navigate("Item", { itemId: item.id });
	const openMenu = {
		label: t("eventPlan.products.openMenu"),
		onPress: () => navigation.navigate("Menu"),
	};
	const renderItem = ({ item: row }) =>
		ItemRow ? (
			<ItemRow row={row} onOpen={openItem} />
		) : (
			<PlanProductRow
				{...row}
				planBy={forecast.planBy}
				pastDays={forecast.suggestion?.days}
				onChange={planner.override}
			/>
		);
	const canReset = !ItemRow && plan.products.some(({ isSet }) => isSet);
	const footer = (
		<Row gap="sm">
			{plan.preOrdered.length > 0 || plan.products.some(({ left }) => isPositive(left)) ? (
				<Button
					grow
					variant="secondary"
					icon="share-outline"
					label={t("eventPlan.share.button")}
					onPress={share}
				/>
			) : null}
			{isSaved && !planner.isForOtherDates ? (
				<Button
					grow
					disabled
					variant="secondary"
					icon="checkmark"
					label={t("eventPlan.saved.label")}
				/>
			) : (
				<Button
					grow
					icon={savedPlans.allowed ? undefined : "lock-closed"}
					label={t("eventPlan.save")}
					busy={planner.isSaving}
					onPress={planner.save}
				/>
			)}
		</Row>
	);
	return (
		<Screen scroll={false} footer={footer}>
			<List
				grouped
				data={rowsOf(plan)}
				keyExtractor={(row) => `${part} ${(row.product ?? row.item).id}`}
				renderItem={renderItem}
				initialNumToRender={6}
				windowSize={3}
				header={<PlanHeader event={event} planner={planner} part={part} onPart={setPart} />}
				empty={<EmptyState {...empty} action={ItemRow ? undefined : openMenu} />}
				footer={
					<>
						{canReset ? (
							<Button
								variant="ghost"
								label={t("eventPlan.products.clear")}
								onPress={() => planner.reestimate({ overrides: {} })}
							/>
						) : null}
						{isSaved ? (
							<Button
								variant="danger"
								label={t("eventPlan.saved.delete")}
								onPress={planner.remove}
							/>
						) : null}
					</>
				}
			/>
		</Screen>
	);
}
