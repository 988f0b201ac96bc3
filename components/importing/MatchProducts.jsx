/** The names in a sales file that aren't on the menu: each is matched, created or left out. */
import { useState } from "react";
import {
	choiceFor,
	choiceOf,
	CREATE,
	LEAVE_OUT,
	matchedTo,
} from "@awning/core/importing/preview.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useAll, useRecords } from "../../hooks/data/useRecords.js";
import { byName, dotted } from "../../utils/format.js";
import { Button, List, ListRow, PickSheet, Pill, Row, Screen, Stack } from "../ui/index.js";
import StepButtons from "./StepButtons.jsx";
import StepHeading from "./StepHeading.jsx";

const CREATING = translated({
	value: CREATE,
	label: phrase("importing.match.create"),
	icon: "add-circle-outline",
});
const LEAVING = translated({
	value: LEAVE_OUT,
	label: phrase("importing.match.leaveOut"),
	icon: "remove-circle-outline",
});

const nameOf = (product, variant) => (variant ? `${product.name} (${variant.name})` : product.name);

function lookOf(name, choice, { product, variant }, format) {
	if (product)
		return {
			tone: "info",
			label: t("importing.match.matched"),
			detail: t("importing.match.countsAs", { name: nameOf(product, variant) }),
		};
	if (choice !== LEAVE_OUT)
		return {
			tone: "success",
			label: t("importing.outcome.added"),
			detail: t("importing.match.priceEach", { price: format.money(name.price) }),
		};
	if (name.isShared)
		return { label: t("importing.match.leftOut"), detail: t("importing.match.shared") };
	return {
		label: t("importing.match.leftOut"),
		detail: name.price === "0" && t("importing.match.noPrice"),
	};
}

/** A name that several products share, or a product's unknown size, can't be added as a new product. */
const isOnMenu = ({ isShared, productId }) => isShared || Boolean(productId);

function ChoiceSheet({ name, ...sheet }) {
	const products = [...useAll("product")].sort(byName).flatMap((product) =>
		[null, ...product.variants].map((variant) => ({
			value: choiceOf(product, variant),
			label: nameOf(product, variant),
			subtitle: dotted([product.category, product.archived && t("importing.match.archived")]),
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
				title={t("importing.match.title", { count: sales.unknown.length })}
				message={t("importing.match.hint")}
			/>
			<Row wrap>
				{forAll(t("importing.match.addRest"), CREATE)}
				{forAll(t("importing.match.leaveRestOut"), LEAVE_OUT)}
			</Row>
		</Stack>
	);

	function renderName({ item: name }) {
		const choice = choiceFor(name, choices);
		const { detail, ...pill } = lookOf(name, choice, matchedTo(records, choice), format);
		return (
			<ListRow
				title={name.name}
				subtitle={dotted([
					name.category,
					t("importing.match.rowCount", { count: name.rowCount }),
					detail,
				])}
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
