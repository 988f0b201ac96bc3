/** Stands where a feature of a higher plan would be: it names the plan and offers it. */
import { t } from "@awning/core/language/messages.js";
import Card from "../layout/Card.jsx";
import Icon from "../text/Icon.jsx";
import IconTile from "../text/IconTile.jsx";
import Row from "../layout/Row.jsx";
import RowText from "../layout/RowText.jsx";
import Stack from "../layout/Stack.jsx";
import Text from "../text/Text.jsx";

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
							{t("ui.unlockWith", { plan })}
						</Text>
						<Icon name="arrow-forward" size={14} tone="accent" />
					</Row>
				</Stack>
			</Row>
		</Card>
	);
}
