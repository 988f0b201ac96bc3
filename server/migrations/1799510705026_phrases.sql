-- Up Migration

-- A phrase is a message's key and values, which each phone puts in its own language.
ALTER TABLE held_sales ADD reason_phrase json;

-- Who sent a command that was turned down. Its error may name them, and goes when their account does.
ALTER TABLE command_results ADD member_id text;

-- 1.0.0 kept no sender, and named one in these four sentences. A name that can't be traced to
-- exactly one member could never be taken out later, so it goes now.
WITH naming AS (
	SELECT business_id, id, parts[1] AS name, parts[2] AS rest
	FROM command_results, regexp_match(error->>'message', '^(.+)( is no longer on the team\.'
		'|''s account is read-only on the current plan\.'
		'| isn''t assigned to this location on this day\.'
		'| may not give a sale an earlier date\.)$') parts
	WHERE error IS NOT NULL AND parts IS NOT NULL
), traced AS (
	SELECT *, coalesce(
		(SELECT member_id FROM held_sales h WHERE (h.business_id, h.id) = (n.business_id, n.id)),
		(SELECT min(m.id) FROM members m WHERE (m.business_id, m.name) = (n.business_id, n.name)
			HAVING count(*) = 1)
	) AS member_id FROM naming n
)
UPDATE command_results r SET
	member_id = t.member_id,
	error = CASE WHEN t.member_id IS NOT NULL THEN error
		ELSE json_build_object('code', error->>'code', 'message', 'A team member' || rest) END
FROM traced t WHERE (r.business_id, r.id) = (t.business_id, t.id);
