/** What to bring to an event: products, batches to prepare, materials, and what to buy. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { isPositive } from "@awning/core/base/decimal.js";
import { isOutdated } from "@awning/core/events/eventPlan.js";
import { daysOf } from "@awning/core/events/events.js";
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

const PARTS = {
	products: {
		label: "Products",
		rowsOf: (plan) => plan.products,
		counts: ({ qty }) => isPositive(qty),
		empty: {
			icon: "restaurant-outline",
			title: "Nothing on the menu here",
			message: "Add the products that you will sell at this location.",
		},
	},
	batches: {
		label: "To prepare",
		rowsOf: (plan) => plan.batches,
		counts: ({ count }) => isPositive(count),
		ItemRow: BatchRow,
		empty: {
			icon: "flame-outline",
			title: "Nothing to prepare",
			message: "Items that you make in batches show here when a planned product uses them.",
		},
	},
	materials: {
		label: "Materials",
		rowsOf: (plan) => plan.materials,
		ItemRow: MaterialRow,
		empty: {
			icon: "cube-outline",
			title: "No materials needed",
			message: "Give products a quantity and a recipe to see what they take.",
		},
	},
	shopping: {
		label: "To buy",
		rowsOf: (plan) => plan.shopping.lines,
		ItemRow: ShoppingRow,
		empty: {
			icon: "basket-outline",
			title: "Nothing to buy",
			message: "This plan takes nothing that you are short of.",
		},
	},
};

function SavedPlanNotice({ planner: { plan, history, isForOtherDates, reestimate } }) {
	if (isForOtherDates) {
		return (
			<Notice
				tone="warning"
				title="This plan was saved for other dates"
				message="The event has changed since, so these quantities may not be enough."
				action={{ label: "Work it out again", onPress: () => reestimate({ overrides: {} }) }}
			/>
		);
	}
	if (!isOutdated(plan.products) || history.error || history.loading) return null;
	return (
		<Notice
			title="These are your saved quantities"
			message="The forecast has changed since."
			action={{ label: "Use the new figures", onPress: () => reestimate() }}
		/>
	);
}

function PreOrderedNotice({ dishes }) {
	const navigation = useNavigation();
	if (dishes.length === 0) return null;
	return (
		<Notice
			icon="calendar-outline"
			title="Pre-orders come on top"
			message={`What to prepare and buy includes ${listLines(dishes)}.`}
			action={{ label: "Open pre-orders", onPress: () => navigation.navigate("PreOrders") }}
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
			<Segments label="Part of the plan" options={options} value={part} onChange={onPart} />
			{part !== "products" && forecast.progress ? (
				<Text variant="caption" tone="secondary">
					For the rest of the event, less what has sold today.
				</Text>
			) : null}
			{part === "shopping" && plan.shopping.lines.length > 0 ? (
				<Card>
					<LedgerRow total label="Estimated cost" value={format.money(plan.shopping.total)} />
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
		const title = `Plan for ${event.name}, ${formatDays(daysOf(event))}`;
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
	const openMenu = { label: "Open the menu", onPress: () => navigation.navigate("Menu") };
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
				<Button grow variant="secondary" icon="share-outline" label="Share list" onPress={share} />
			) : null}
			{isSaved && !planner.isForOtherDates ? (
				<Button grow disabled variant="secondary" icon="checkmark" label="Saved" />
			) : (
				<Button
					grow
					icon={savedPlans.allowed ? undefined : "lock-closed"}
					label="Save plan"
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
								label="Clear my quantities"
								onPress={() => planner.reestimate({ overrides: {} })}
							/>
						) : null}
						{isSaved ? (
							<Button variant="danger" label="Delete saved plan" onPress={planner.remove} />
						) : null}
					</>
				}
			/>
		</Screen>
	);
}
