/** The member form's four rights. */
import { RIGHTS } from "@awning/core/rights.js";
import { FormField, RowGroup, SectionLabel, Stack, SwitchRow } from "../ui/index.js";

export default function RightsFields({ control }) {
	return (
		<Stack gap="sm">
			<SectionLabel>What they can do</SectionLabel>
			<RowGroup>
				{Object.entries(RIGHTS).map(([right, { name, opens }]) => (
					<FormField
						key={right}
						control={control}
						name={`rights.${right}`}
						as={SwitchRow}
						label={name}
						hint={opens}
					/>
				))}
			</RowGroup>
		</Stack>
	);
}
