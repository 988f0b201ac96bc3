/** What to bring to an event: products, batches to prepare, materials, and what to buy. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { isPositive } from "@awning/core/base/decimal.js";
import { isOutdated } from "@awning/core/events/eventPlan.js";
import { useFeature } from "../../hooks/account/useBusiness.js";
import { useEventPlan } from "../../hooks/events/useEventPlan.js";
import { useFormat } from "../../hooks/data/useFormat.js";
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
import ClashNotices from "./ClashNotices.jsx";
import EstimateCard from "./EstimateCard.jsx";
import EventFacts from "./EventFacts.jsx";
import { BatchRow, MaterialRow, ShoppingRow } from "./PlanItemRows.jsx";
import PlanProductRow from "./PlanProductRow.jsx";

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

function PlanHeader({ event, planner, part, onPart }) {
	const { plan, estimate, history, choices, reestimate } = planner;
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
			<EstimateCard
				event={event}
				estimate={estimate}
				failure={history.error && history}
				matchWeekdays={choices.matchWeekdays}
				bufferPercent={choices.bufferPercent}
				reestimate={reestimate}
			/>
			{isOutdated(plan.products) && !history.error ? (
				<Notice
					title="These are your saved quantities"
					message="The estimate has changed since."
					action={{ label: "Use the new estimate", onPress: () => reestimate() }}
				/>
			) : null}
			<Segments label="Part of the plan" options={options} value={part} onChange={onPart} />
			{part !== "products" && estimate.progress ? (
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
	const { plan, isSaved } = planner;
	const savedPlans = useFeature("savedPlans");
	const [part, setPart] = useState("products");
	const { rowsOf, ItemRow, empty } = PARTS[part];

	if (planner.history.loading) {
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
			<PlanProductRow {...row} onChange={planner.override} />
		);
	const canReset = !ItemRow && plan.products.some(({ isSet }) => isSet);
	const footer = (
		<Row gap="sm">
			{plan.shopping.lines.length > 0 ? (
				<Button
					grow
					variant="secondary"
					icon="share-outline"
					label="Share list"
					onPress={planner.share}
				/>
			) : null}
			{isSaved ? (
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
