/** One recommendation: what was found, its figures, and the way to act on it. */
import { Card, Icon, Row, Text } from "../../ui/index.js";

export default function AdviceCard({ kind: { name, icon, tone }, title, lines, action, onPress }) {
	return (
		<Card stripe={tone} onPress={onPress}>
			<Row>
				<Icon name={icon} size={16} tone={tone} />
				<Text variant="overline" tone={tone}>
					{name}
				</Text>
			</Row>
			<Text variant="subtitle">{title}</Text>
			{lines.map((line, index) => (
				<Text key={index} variant="caption" tone="secondary">
					{line}
				</Text>
			))}
			<Row gap="xs">
				<Text variant="label" bold tone="accent">
					{action}
				</Text>
				<Icon name="arrow-forward" size={14} tone="accent" />
			</Row>
		</Card>
	);
}
