-- Up Migration

-- NOT VALID checks new rows and leaves old ones unread, so the upgrade can't fail on what is stored.
ALTER TABLE orders
	ADD FOREIGN KEY (business_id, location_id) REFERENCES locations ON DELETE CASCADE NOT VALID;
ALTER TABLE stock_entries
	ADD FOREIGN KEY (business_id, location_id) REFERENCES locations ON DELETE CASCADE NOT VALID;
ALTER TABLE command_results
	ADD FOREIGN KEY (business_id) REFERENCES businesses ON DELETE CASCADE NOT VALID;

-- For the cascade, and one location's history. Being partial, they fit no query without a location.
CREATE INDEX orders_by_location ON orders (business_id, location_id, day, sold_at, id)
	WHERE location_id IS NOT NULL;
CREATE INDEX stock_entries_by_location ON stock_entries (business_id, location_id, day, at, id)
	WHERE location_id IS NOT NULL;

DROP FUNCTION next_version;
