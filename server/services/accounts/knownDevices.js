/** The phones that each user has signed in on before. */
const MOST_KEPT = 20;

export async function isKnownDevice({ pool }, { email, deviceId }) {
	const { rowCount } = await pool.query(
		"SELECT FROM known_devices JOIN users ON id = user_id WHERE email = $1 AND device_id = $2",
		[email, deviceId],
	);
	return rowCount > 0;
}

export async function rememberDevice({ pool }, { userId, deviceId }) {
	await pool.query(
		`INSERT INTO known_devices (user_id, device_id) VALUES ($1, $2)
		ON CONFLICT (user_id, device_id) DO UPDATE SET signed_in_at = now()`,
		[userId, deviceId],
	);
	await pool.query(
		`DELETE FROM known_devices WHERE user_id = $1 AND device_id IN (
			SELECT device_id FROM known_devices WHERE user_id = $1 ORDER BY signed_in_at DESC OFFSET $2)`,
		[userId, MOST_KEPT],
	);
}
