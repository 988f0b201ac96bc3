/** The names in a sales file that aren't on the menu: each is matched, created or left out. */
import { useState } from "react";
import {
	choiceFor,
	choiceOf,
	CREATE,
	LEAVE_OUT,
	matchedTo,
} from "@awning/core/importing/preview.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useAll, useRecords } from "../../hooks/data/useRecords.js";
import { byName, dotted } from "../../utils/format.js";
import { Button, List, ListRow, PickSheet, Pill, Row, Screen, Stack } from "../ui/index.js";
import StepButtons from "./StepButtons.jsx";
import StepHeading from "./StepHeading.jsx";
import { counted } from "./wording.js";

const CREATING = { value: CREATE, label: "Add as a new product", icon: "add-circle-outline" };
const LEAVING = { value: LEAVE_OUT, label: "Leave out", icon: "remove-circle-outline" };

const nameOf = (product, variant) => (variant ? `${product.name} (${variant.name})` : product.name);

function lookOf(name, choice, { product, variant }, format) {
	if (product)
		return { tone: "info", label: "Matched", detail: `Counts as ${nameOf(product, variant)}` };
	if (choice !== LEAVE_OUT)
		return { tone: "success", label: "New", detail: `${format.money(name.price)} each` };
	if (name.isShared) return { label: "Left out", detail: "Several products have this name" };
	return { label: "Left out", detail: name.price === "0" && "No price in this file" };
}

/** A name that several products share, or a product's unknown size, can't be added as a new product. */
const isOnMenu = ({ isShared, productId }) => isShared || Boolean(productId);

function ChoiceSheet({ name, ...sheet }) {
	const products = [...useAll("product")].sort(byName).flatMap((product) =>
		[null, ...product.variants].map((variant) => ({
			value: choiceOf(product, variant),
			label: nameOf(product, variant),
			subtitle: dotted([product.category, product.archived && "Archived"]),
		})),
	);
	const options = [...(isOnMenu(name) ? [] : [CREATING]), LEAVING, ...products];
	return <PickSheet {...sheet} title={name.name} options={options} />;
}

export default function MatchProducts({ flow }) {
	const { file, sales, choices, choose } = flow;
	const records = useRecords("product");
	const format = useFormat();
	const [opened, setOpened] = useState(null);

	const forAll = (label, choice) => {
		const isOpen = (name) =>
			!isOnMenu(name) && !matchedTo(records, choiceFor(name, choices)).product;
		const onPress = () => choose(sales.unknown.filter(isOpen), choice);
		return <Button grow compact variant="secondary" label={label} onPress={onPress} />;
	};
	const header = (
		<Stack gap="md">
			<StepHeading
				file={file}
				title={`${counted(format, sales.unknown.length, "name")} to match`}
				message="Tap a name to count it as one of your products. The rest can join the menu, or be left out."
			/>
			<Row wrap>
				{forAll("Add the rest", CREATE)}
				{forAll("Leave the rest out", LEAVE_OUT)}
			</Row>
		</Stack>
	);

	function renderName({ item: name }) {
		const choice = choiceFor(name, choices);
		const { detail, ...pill } = lookOf(name, choice, matchedTo(records, choice), format);
		return (
			<ListRow
				title={name.name}
				subtitle={dotted([name.category, counted(format, name.rowCount, "row"), detail])}
				trailing={<Pill {...pill} />}
				onPress={() => setOpened(name)}
			/>
		);
	}

	return (
		<Screen scroll={false} footer={<StepButtons flow={flow} onPress={flow.finishMatching} />}>
			<List grouped data={sales.unknown} header={header} renderItem={renderName} />
			{opened ? (
				<ChoiceSheet
					name={opened}
					value={choiceFor(opened, choices)}
					onPick={(choice) => choose([opened], choice)}
					onClose={() => setOpened(null)}
				/>
			) : null}
		</Screen>
	);
}
