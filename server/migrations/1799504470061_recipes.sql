-- Up Migration

ALTER TABLE items ADD cup_grams numeric, ADD cost_only boolean;
ALTER TABLE recipes ADD scale json;

CREATE INDEX members_invited ON members (email) WHERE status = 'invited';
