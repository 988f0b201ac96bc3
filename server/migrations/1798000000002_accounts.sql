-- Up Migration

-- Who can sign in. Codes and tokens are stored only as hashes.
CREATE TABLE users (
	id record_id PRIMARY KEY,
	email text NOT NULL UNIQUE,
	created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
	email text PRIMARY KEY,
	code_hash text NOT NULL,
	tries integer NOT NULL DEFAULT 0,
	expires_at timestamptz NOT NULL
);

-- A session has no member until its user starts or joins a business.
CREATE TABLE sessions (
	token_hash text PRIMARY KEY,
	user_id record_id NOT NULL REFERENCES users ON DELETE CASCADE,
	device_id record_id NOT NULL,
	business_id record_id,
	member_id record_id,
	created_at timestamptz NOT NULL DEFAULT now(),
	last_sync_at timestamptz,
	FOREIGN KEY (business_id, member_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (business_id, member_id);

-- A phone's number within its business gives its orders their letter.
CREATE TABLE phones (
	business_id record_id,
	member_id record_id,
	device_id record_id,
	number integer NOT NULL,
	PRIMARY KEY (business_id, member_id, device_id),
	UNIQUE (business_id, number),
	FOREIGN KEY (business_id, member_id) REFERENCES members ON DELETE CASCADE
);

CREATE TABLE invites (
	business_id record_id,
	member_id record_id,
	code_hash text NOT NULL UNIQUE,
	PRIMARY KEY (business_id, member_id),
	FOREIGN KEY (business_id, member_id) REFERENCES members ON DELETE CASCADE
		DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE rate_limits (
	key varchar(255) PRIMARY KEY,
	points integer NOT NULL DEFAULT 0,
	expire bigint
);

-- socket.io's adapter sweeps this table, though a nudge is too small ever to be stored in it.
CREATE TABLE socket_io_attachments (
	id bigserial UNIQUE,
	created_at timestamptz DEFAULT now(),
	payload bytea
);
