/** The next few events, with their staff. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import EventRow from "../../events/EventRow.jsx";
import { AddButton, RowGroup, SectionLabel, Stack } from "../../ui/index.js";

const MOST_SHOWN = 3;

export default function UpcomingEvents({ events }) {
	const navigation = useNavigation();
	return (
		<Stack>
			<SectionLabel
				action={{ label: t("home.events.all"), onPress: () => navigation.navigate("Events") }}
			>
				{t("home.events.upcoming")}
			</SectionLabel>
			{events.length > 0 ? (
				<RowGroup>
					{events.slice(0, MOST_SHOWN).map((event) => (
						<EventRow key={event.id} event={event} />
					))}
				</RowGroup>
			) : (
				<AddButton
					label={t("home.events.plan")}
					onPress={() => navigation.navigate("EventEditor")}
				/>
			)}
		</Stack>
	);
}
