/** The member form's four rights. */
import { t } from "@awning/core/language/messages.js";
import { RIGHTS } from "@awning/core/team/rights.js";
import { FormField, RowSection, SwitchRow } from "../../ui/index.js";

export default function RightsFields({ control }) {
	return (
		<RowSection title={t("team.member.rights")}>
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
		</RowSection>
	);
}
