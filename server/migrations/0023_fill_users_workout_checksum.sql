UPDATE users SET workout_checksum =
  (SELECT BIT_XOR(CAST(CONV(LEFT(workouts.id, 8), 16, 10) AS UNSIGNED)) FROM workouts WHERE workouts.user_id = users.id)
