/** The member form's assignments: each is a location, with a first and last day if it has them. */
import { useFieldArray } from "react-hook-form";
import { t } from "@awning/core/language/messages.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useAll } from "../../../hooks/data/useRecords.js";
import { byName } from "../../../utils/format.js";
import {
	AddButton,
	DateField,
	FormField,
	RemovableCard,
	Row,
	SectionLabel,
	SelectField,
	Stack,
	Text,
} from "../../ui/index.js";

export default function AssignmentFields({ control }) {
	const { fields, append, remove } = useFieldArray({ control, name: "assignments" });
	const everyLocation = useAll("location");
	const { locations } = useLocation();
	const optionsWith = (assignedId) =>
		everyLocation
			.filter(({ id, active }) => active || id === assignedId)
			.sort(byName)
			.map(({ id, name, active }) => ({
				value: id,
				label: active ? name : t("team.assignment.deactivated", { name }),
			}));
	const next =
		locations.find(({ id }) => fields.every(({ locationId }) => locationId !== id)) ?? locations[0];
	const day = { control, as: DateField, clearable: true, grow: true };
	return (
		<Stack gap="sm">
			<SectionLabel>{t("team.assignment.heading")}</SectionLabel>
			{fields.map(({ id, locationId }, index) => (
				<RemovableCard
					key={id}
					title={t("team.assignment.title", { place: index + 1 })}
					onRemove={() => remove(index)}
				>
					<FormField
						control={control}
						name={`assignments.${index}.locationId`}
						as={SelectField}
						label={t("common.location")}
						options={optionsWith(locationId)}
					/>
					<Row align="start">
						<FormField
							{...day}
							name={`assignments.${index}.from`}
							label={t("team.assignment.firstDay")}
							placeholder={t("team.assignment.noStart")}
						/>
						<FormField
							{...day}
							name={`assignments.${index}.to`}
							label={t("team.assignment.lastDay")}
							placeholder={t("team.assignment.noEnd")}
						/>
					</Row>
				</RemovableCard>
			))}
			<AddButton
				label={t("team.assignment.add")}
				onPress={() => append({ locationId: next.id, from: null, to: null })}
			/>
			<Text variant="caption" tone="secondary">
				{fields.length > 0 ? t("team.assignment.shiftsCount") : t("team.assignment.shiftsOnly")}
			</Text>
		</Stack>
	);
}
