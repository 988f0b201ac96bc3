/** The business's tax rates, and whether the cart asks about eating in. */
import { useState } from "react";
import { changeSetting } from "../../../hooks/account/changeSetting.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { rateWords } from "../../catalogue/wording.js";
import TaxRateSheet from "../../sales/settings/TaxRateSheet.jsx";
import {
	AddButton,
	EmptyState,
	ListRow,
	Pill,
	RowSection,
	Screen,
	SwitchRow,
	Text,
} from "../../ui/index.js";

function Rates({ onEdit }) {
	const { taxRates, defaultTaxRateId } = useBusiness();
	const format = useFormat();
	const add = { label: "Add a tax rate", onPress: () => onEdit({}) };
	if (taxRates.length === 0) {
		return (
			<EmptyState
				icon="calculator-outline"
				title="No tax is recorded"
				message="If you charge VAT, GST or sales tax, add its rate. Awning works it out on each sale and keeps it out of your profit."
				action={add}
			/>
		);
	}
	return (
		<>
			<RowSection title="Rates">
				{taxRates.map((rate) => (
					<ListRow
						key={rate.id}
						icon="calculator-outline"
						title={rateWords(rate, format)}
						subtitle={rate.included ? "Included in prices" : "Added on top"}
						trailing={rate.id === defaultTaxRateId ? <Pill label="Default" tone="accent" /> : null}
						onPress={() => onEdit(rate)}
					/>
				))}
			</RowSection>
			<Text variant="caption" tone="secondary">
				To give a product another rate, or none, open it in the menu. Sales, margins and profit
				leave tax out. If you claim back the tax on what you buy, enter costs and expenses without
				it.
			</Text>
			<AddButton variant="secondary" {...add} />
		</>
	);
}

export default function TaxScreen() {
	const { asksEatIn } = useBusiness();
	const [editing, edit] = useState(null);
	return (
		<Screen>
			<Rates onEdit={edit} />
			<RowSection title="On the cart">
				<SwitchRow
					icon="restaurant-outline"
					label="Eat in or takeaway"
					hint="An order is a takeaway unless you tap Eat in"
					value={asksEatIn}
					onChange={changeSetting("asksEatIn")}
				/>
			</RowSection>
			{editing ? <TaxRateSheet rate={editing} onClose={() => edit(null)} /> : null}
		</Screen>
	);
}
