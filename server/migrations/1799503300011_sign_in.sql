-- Up Migration

-- The phones that a user has signed in on. Each has a code of its own, which no stranger can spoil.
CREATE TABLE known_devices (
	user_id record_id REFERENCES users ON DELETE CASCADE,
	device_id record_id,
	signed_in_at timestamptz NOT NULL DEFAULT now(),
	PRIMARY KEY (user_id, device_id)
);
INSERT INTO known_devices (user_id, device_id)
	SELECT user_id, device_id FROM sessions
	UNION SELECT u.id, p.device_id FROM phones p
		JOIN members m ON (m.business_id, m.id) = (p.business_id, p.member_id)
		JOIN users u ON u.id = m.user_id;

-- An empty device_id marks the code that every other caller shares.
ALTER TABLE sign_in_codes
	ADD device_id record_id NOT NULL DEFAULT '',
	DROP CONSTRAINT sign_in_codes_pkey,
	ADD PRIMARY KEY (email, device_id);

-- Lets a phone that was away learn that it should erase what it holds. It names nobody.
CREATE TABLE deleted_sessions (
	token_hash text PRIMARY KEY,
	deleted text NOT NULL CHECK (deleted IN ('account', 'business')),
	deleted_at timestamptz NOT NULL DEFAULT now()
);

DROP FUNCTION lock_business;
