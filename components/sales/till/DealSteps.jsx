/** Asks for a product from each of `steps`, then adds them with the lines that were already `settled`. */
import { useState } from "react";
import { firstChoice, hasChoices, unmetGroups } from "@awning/core/catalogue/choices.js";
import { t } from "@awning/core/language/messages.js";
import { Button, ChoiceRow, Row, Sheet, Stack, Text } from "../../ui/index.js";
import AllergenLine from "./AllergenLine.jsx";
import ChoiceFields from "./ChoiceFields.jsx";
import { linesText } from "./wording.js";

export default function DealSteps({ title, steps, settled, till, place, onClose }) {
	const [chosen, setChosen] = useState([]);
	const [picked, setPicked] = useState(null);
	const products = steps[chosen.length];
	const isLast = chosen.length === steps.length - 1;
	const product = products.length === 1 ? products[0] : picked?.product;
	const choice = product && (picked?.choice ?? firstChoice(product, place));
	const unmet = product ? unmetGroups(product, choice) : [];

	function goOnWith(lines) {
		setChosen(lines);
		setPicked(null);
	}

	function choose(line) {
		if (!isLast) goOnWith([...chosen, line]);
		else if (till.add([...chosen, line, ...settled])) onClose();
	}

	const pick = (one) => (hasChoices(one) ? setPicked({ product: one }) : choose(till.lineOf(one)));

	const footer = (
		<>
			<Text variant="label" tone="secondary" align="center" lines={2}>
				{linesText(product ? [...chosen, product] : chosen) || t("till.deal.nothingChosen")}
			</Text>
			<Row>
				<Button
					large
					variant="secondary"
					label={t("common.back")}
					disabled={chosen.length === 0}
					onPress={() => goOnWith(chosen.slice(0, -1))}
				/>
				<Button
					large
					grow
					label={isLast ? t("till.deal.addToCart") : t("till.deal.next")}
					disabled={!product || unmet.length > 0}
					onPress={() => choose(till.lineOf(product, choice))}
				/>
			</Row>
		</>
	);
	return (
		<Sheet
			tall
			title={title}
			subtitle={t("till.deal.step", { step: chosen.length + 1, steps: steps.length })}
			gap="sm"
			footer={footer}
			onClose={onClose}
		>
			{products.map((one) => (
				<Stack key={one.id} gap="md">
					<ChoiceRow title={one.name} selected={one === product} onPress={() => pick(one)} />
					{one === product ? (
						<>
							<ChoiceFields
								product={product}
								place={place}
								choice={choice}
								unmet={unmet}
								onChange={(changed) => setPicked({ product, choice: changed })}
							/>
							<AllergenLine product={product} choice={choice} />
						</>
					) : null}
				</Stack>
			))}
		</Sheet>
	);
}
