/** Marks products, and their variants and options, sold out at this location or back on sale. */
import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { hasChoices } from "@awning/core/catalogue/choices.js";
import { isSoldOutAt, soldOutFor } from "@awning/core/catalogue/soldOut.js";
import { t } from "@awning/core/language/messages.js";
import { SPACE } from "../../../constants/scales.js";
import { showFailure } from "../../../hooks/forms/useAction.js";
import { useProductFilters } from "../../../hooks/sales/useProductFilters.js";
import { send } from "../../../src/stores/useSyncStore.js";
import {
	Button,
	Checkbox,
	List,
	NoMatch,
	Row,
	SearchField,
	Sheet,
	Stack,
	SwitchRow,
} from "../../ui/index.js";

function Mark({ product, place, part = product }) {
	const howLong = soldOutFor(product, place, part.id);
	const mark = (soldOut, todayOnly) =>
		send("product.soldOut", {
			productId: product.id,
			partId: part.id,
			locationId: place.locationId,
			soldOut,
			todayOnly,
		}).catch(showFailure);
	return (
		<>
			<SwitchRow
				label={part.name}
				hint={part.groupName}
				value={howLong}
				onChange={(soldOut) => mark(soldOut, true)}
			/>
			{howLong ? (
				<Stack
					role="group"
					aria-label={t("till.soldOut.spoken", { name: part.name })}
					style={styles.inset}
				>
					<Checkbox
						label={t("till.soldOut.lasting")}
						value={howLong === "lasting"}
						onChange={(lasts) => mark(true, !lasts)}
					/>
				</Stack>
			) : null}
		</>
	);
}

const ProductMarks = memo(function ProductMarks({ product, place }) {
	const parts = [
		...product.variants,
		...product.modifierGroups.flatMap(({ name, options }) =>
			options.map((option) => ({ ...option, groupName: name })),
		),
	];
	const [isOpen, setOpen] = useState(false);
	const gone = parts.filter(({ id }) => isSoldOutAt(product, place, id)).map(({ name }) => name);
	const label =
		gone.length > 0
			? t("till.soldOut.parts", { names: gone.join(", ") })
			: t("till.soldOut.showParts");
	return (
		<>
			<Mark product={product} place={place} />
			{hasChoices(product) ? (
				<Row>
					<Button
						compact
						variant="ghost"
						icon={isOpen ? "chevron-up" : "chevron-down"}
						label={label}
						aria-label={`${label}: ${product.name}`}
						onPress={() => setOpen(!isOpen)}
					/>
				</Row>
			) : null}
			{isOpen ? (
				<Stack gap="none" style={styles.inset}>
					{parts.map((part) => (
						<Mark key={part.id} product={product} place={place} part={part} />
					))}
				</Stack>
			) : null}
		</>
	);
});

export default function SoldOutSheet({ place, onClose }) {
	const { products, query, setQuery } = useProductFilters(place.locationId);
	return (
		<Sheet
			title={t("common.soldOut")}
			subtitle={t("till.soldOut.about")}
			scroll={false}
			padded={false}
			onClose={onClose}
		>
			<List
				grouped
				data={products}
				extraData={place}
				keyExtractor={(product) => product.id}
				header={<SearchField value={query} onChange={setQuery} />}
				renderItem={({ item }) => <ProductMarks product={item} place={place} />}
				empty={<NoMatch title={t("till.noMatch")} message={t("common.checkSpelling")} />}
			/>
		</Sheet>
	);
}

const styles = StyleSheet.create({ inset: { paddingLeft: SPACE.lg } });
