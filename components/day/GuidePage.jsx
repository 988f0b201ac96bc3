/** One page of Open or Close: its question, its fields or its list, and the ways on. */
import { t } from "@awning/core/language/messages.js";
import {
	Button,
	IconButton,
	List,
	Notice,
	Row,
	Screen,
	shieldNextRow,
	Stack,
	StepDots,
	Text,
} from "../ui/index.js";

/** The next page's buttons are in the same place, where a double tap would answer it unseen. */
const shielded = (turn) => () => {
	shieldNextRow();
	turn();
};

/** `guide` comes from `useGuide`, and `finish` is its last button's words. `list` is a `List`'s props. */
export default function GuidePage({ guide, finish, title, about, error, list, children }) {
	const heading = (
		<Stack gap="sm">
			{guide.count > 1 ? <StepDots count={guide.count} step={guide.step} /> : null}
			<Text role="heading" aria-level={2} variant="title">
				{title}
			</Text>
			<Text tone="secondary">{about}</Text>
		</Stack>
	);
	const footer = (
		<>
			{error ? <Notice tone="error" message={error} /> : null}
			<Row>
				{guide.previous ? (
					<IconButton
						icon="arrow-back"
						label={t("day.previous")}
						onPress={shielded(guide.previous)}
					/>
				) : null}
				<Button variant="secondary" label={t("common.skip")} onPress={shielded(guide.skip)} />
				<Button
					grow
					label={guide.isLast ? finish : t("day.next")}
					busy={guide.isLast && guide.busy}
					onPress={shielded(guide.next)}
				/>
			</Row>
		</>
	);
	const top = (
		<Stack gap="lg">
			{heading}
			{children}
		</Stack>
	);
	return (
		<Screen key={guide.page} scroll={!list} footer={footer}>
			{list ? <List gap="sm" header={top} {...list} /> : top}
		</Screen>
	);
}
