/** The member form's assignments: each is a location, with a first and last day if it has them. */
import { useFieldArray } from "react-hook-form";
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
				label: active ? name : `${name} (deactivated)`,
			}));
	const next =
		locations.find(({ id }) => fields.every(({ locationId }) => locationId !== id)) ?? locations[0];
	const day = { control, as: DateField, clearable: true, grow: true };
	return (
		<Stack gap="sm">
			<SectionLabel>Where and when</SectionLabel>
			{fields.map(({ id, locationId }, index) => (
				<RemovableCard key={id} title={`Assignment ${index + 1}`} onRemove={() => remove(index)}>
					<FormField
						control={control}
						name={`assignments.${index}.locationId`}
						as={SelectField}
						label="Location"
						options={optionsWith(locationId)}
					/>
					<Row align="start">
						<FormField
							{...day}
							name={`assignments.${index}.from`}
							label="First day"
							placeholder="Any"
						/>
						<FormField
							{...day}
							name={`assignments.${index}.to`}
							label="Last day"
							placeholder="No end"
						/>
					</Row>
				</RemovableCard>
			))}
			<AddButton
				label="Add an assignment"
				onPress={() => append({ locationId: next.id, from: null, to: null })}
			/>
			<Text variant="caption" tone="secondary">
				{fields.length > 0
					? "A shift at an event counts as an assignment too."
					: "With no assignment, they can work only their shifts at events."}
			</Text>
		</Stack>
	);
}
