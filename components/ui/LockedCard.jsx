/** Stands where a feature of a higher plan would be: it names the plan and offers it. */
import Card from "./Card.jsx";
import Icon from "./Icon.jsx";
import IconTile from "./IconTile.jsx";
import Row from "./Row.jsx";
import RowText from "./RowText.jsx";
import Stack from "./Stack.jsx";
import Text from "./Text.jsx";

export default function LockedCard({ title, message, plan, onPress }) {
	return (
		<Card onPress={onPress}>
			<Row gap="md" align="start">
				<IconTile icon="lock-closed" />
				<Stack gap="sm" grow>
					<Row>
						<RowText title={title} subtitle={message} />
					</Row>
					<Row gap="xs">
						<Text variant="label" bold tone="accent">
							{`Unlock with ${plan}`}
						</Text>
						<Icon name="arrow-forward" size={14} tone="accent" />
					</Row>
				</Stack>
			</Row>
		</Card>
	);
}
