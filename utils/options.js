/** Records and tables as the `options` of a field. */

export const recordOptions = (records) =>
	records.map(({ id, name }) => ({ value: id, label: name }));

/** For a table such as `UNITS`, whose entries each have a `name`. */
export const tableOptions = (table) =>
	Object.entries(table).map(([value, { name }]) => ({ value, label: name }));

/** For a table whose entries are just names. */
export const nameOptions = (table) =>
	Object.entries(table).map(([value, label]) => ({ value, label }));
