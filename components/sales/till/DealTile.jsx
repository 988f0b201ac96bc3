/** A deal in the grid. It asks for each choice, and a deal with none goes straight in the cart. */
import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { hasChoices } from "@awning/core/catalogue/choices.js";
import { stepsOf } from "@awning/core/catalogue/deals.js";
import { t } from "@awning/core/language/messages.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { useTillState } from "../../../hooks/sales/useTill.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { Badge, Icon, Row, Text, Touchable } from "../../ui/index.js";
import DealSteps from "./DealSteps.jsx";
import { createTileStyles } from "./tileStyles.js";

const isQuestion = (products) => products.length > 1 || products.some(hasChoices);

function DealTile({ deal, till, place, format, width, disabled }) {
	const tileStyles = useStyles(createTileStyles);
	const styles = useStyles(createStyles);
	const [asked, setAsked] = useState(null);
	const count = useTillState(
		till,
		({ cart }) => cart?.deals?.find(({ id }) => id === deal.id)?.times ?? 0,
	);
	const steps = stepsOf(useRecords("product"), deal, place);
	const isSoldOut = steps.some((products) => products.length === 0);
	const price = isSoldOut ? t("common.soldOut") : format.money(deal.price);

	function start() {
		const settled = steps.filter((step) => !isQuestion(step)).map(([only]) => till.lineOf(only));
		if (settled.length === steps.length) till.add(settled);
		else setAsked({ steps: steps.filter(isQuestion), settled });
	}

	return (
		<>
			<Touchable
				label={[
					deal.name,
					price,
					count > 0 && t("till.tile.inCart", { count }),
					t("till.tile.deal"),
				]
					.filter(Boolean)
					.join(", ")}
				disabled={disabled || isSoldOut}
				onPress={start}
				style={[
					tileStyles.tile,
					{ width },
					isSoldOut ? tileStyles.dim : styles.tint,
					count > 0 && tileStyles.inCart,
				]}
			>
				<Text variant="label" lines={3}>
					{deal.name}
				</Text>
				<Row style={tileStyles.foot}>
					<Text variant="label" bold fit grow>
						{price}
					</Text>
					{count === 0 ? <Icon name="gift-outline" size={16} tone="success" /> : null}
					<Badge count={count} />
				</Row>
			</Touchable>
			{asked ? (
				<DealSteps
					title={deal.name}
					{...asked}
					till={till}
					place={place}
					onClose={() => setAsked(null)}
				/>
			) : null}
		</>
	);
}

export default memo(DealTile);

const createStyles = ({ tones }) =>
	StyleSheet.create({ tint: { backgroundColor: tones.success.tint } });
