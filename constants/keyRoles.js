/** What a part is to a laptop's keyboard. A part passes one as its `dataSet`, which a phone ignores. */
export const KEY_ROLE = {
	/** A field where Enter submits the form. */
	field: { keyRole: "field" },
	/** A field that may be one of many in a list, where Enter moves on. */
	stepper: { keyRole: "stepper" },
	/** The last `primary` button in a `footer` submits the form, unless a button says that it `submits`. */
	footer: { keyRole: "footer" },
	primary: { keyRole: "primary" },
	submits: { keyRole: "submits" },
};

/** For a control that the key called `key` presses. */
export const pressedBy = (key) => ({ pressedBy: key });
