/** What a card says to make. It names no price, deal or discount, so no customer's ID shows. */
import { choiceText } from "@awning/core/catalogue/choices.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { Row, Stack, Text } from "../../ui/index.js";
import QuantityChip from "./QuantityChip.jsx";

export default function Dishes({ lines }) {
	const format = useFormat();
	return lines.map((line, index) => {
		const choices = choiceText(line, format.number);
		return (
			<Row key={index} align="start">
				<QuantityChip qty={line.qty} />
				<Stack grow gap="none">
					<Text variant="subtitle">{line.name}</Text>
					{choices ? <Text tone="secondary">{choices}</Text> : null}
					{line.note ? (
						<Text variant="strong" tone="accent">
							{line.note}
						</Text>
					) : null}
				</Stack>
			</Row>
		);
	});
}
