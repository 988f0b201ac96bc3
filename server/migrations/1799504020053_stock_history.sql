-- Up Migration

-- A null cost is no cost yet. Earlier blanks were stored as 0, so a typed 0 is marked as free.
ALTER TABLE items ALTER unit_cost DROP NOT NULL, ADD is_free boolean;
ALTER TABLE cost_changes ALTER unit_cost DROP NOT NULL;

ALTER TABLE purchases ADD replaced_by_id record_id;

-- A batch that was wholly lost made 0.
ALTER TABLE productions
	ADD replaced_by_id record_id,
	DROP CONSTRAINT productions_qty_made_check,
	ADD CHECK (qty_made >= 0);

-- What a recipe, or a product's links to stock, was until it changed.
CREATE TABLE recipe_changes (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	version bigint NOT NULL,
	kind text NOT NULL CHECK (kind IN ('recipe', 'product')),
	target_id record_id NOT NULL,
	before json,
	at timestamptz NOT NULL,
	day date NOT NULL,
	PRIMARY KEY (business_id, id)
);
CREATE INDEX ON recipe_changes (business_id, day) WHERE day IS NOT NULL;
CREATE INDEX ON recipe_changes (business_id, version) WHERE version IS NOT NULL;
