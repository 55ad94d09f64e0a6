UPDATE weekly_activities JOIN users ON users.id = weekly_activities.user_id
SET weekly_activities.is_listed = users.leaderboard_opt_in
