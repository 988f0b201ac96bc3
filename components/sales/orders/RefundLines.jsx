/** Chooses how many of each of an order's lines to refund. Its value is a list of `{ index, qty }`. */
import { choiceText } from "@awning/core/catalogue/choices.js";
import { t } from "@awning/core/language/messages.js";
import { leftToRefund } from "@awning/core/sales/orders.js";
import { refundAmount } from "@awning/core/sales/refunds.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { lineName } from "../../../src/documents/receipt.js";
import { dotted } from "../../../utils/format.js";
import { FieldFrame, Row, SectionLabel, Stack, Stepper, Text } from "../../ui/index.js";

export default function RefundLines({ order, value, onChange, error }) {
	const format = useFormat();
	const left = leftToRefund(order);
	const pickedOf = (index) => value.find((pick) => pick.index === index)?.qty ?? 0;
	const pick = (changed, qty) =>
		onChange(
			left
				.map(({ index }) => ({ index, qty: index === changed ? qty : pickedOf(index) }))
				.filter((picked) => picked.qty > 0),
		);
	const isAll = left.every(({ index, qty }) => pickedOf(index) === qty);
	const toggle = {
		label: isAll ? t("orders.refund.selectNone") : t("orders.refund.selectAll"),
		onPress: () => onChange(isAll ? [] : left),
	};
	return (
		<FieldFrame error={error}>
			<Stack>
				<SectionLabel action={toggle}>{t("orders.refund.lines")}</SectionLabel>
				{left.map(({ index, qty }) => {
					const line = order.lines[index];
					const paid = format.money(refundAmount(order, [{ index, qty }]), order.currency);
					return (
						<Row key={index}>
							<Stack gap="none" grow>
								<Text variant="strong">{lineName(line)}</Text>
								<Text variant="caption" tone="secondary">
									{dotted([
										choiceText({ options: line.options }),
										line.note,
										t("orders.refund.quantityFor", { qty, paid }),
									])}
								</Text>
							</Stack>
							<Stepper
								whole
								label={lineName(line)}
								max={String(qty)}
								value={String(Math.min(pickedOf(index), qty))}
								edited={pickedOf(index) > 0}
								onChange={(typed) => pick(index, Number(typed))}
							/>
						</Row>
					);
				})}
			</Stack>
		</FieldFrame>
	);
}
