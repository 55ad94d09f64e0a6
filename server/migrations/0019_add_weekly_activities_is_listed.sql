ALTER TABLE weekly_activities
  ADD COLUMN is_listed BOOLEAN NOT NULL DEFAULT FALSE,
  DROP KEY weekly_activities_ranking,
  ADD KEY weekly_activities_leaderboard (week_start, is_listed, steps)
