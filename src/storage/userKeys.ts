/** Every key that holds a user's data starts with this prefix. */
export function getUserKeyPrefix(userId: string): string {
  return `user/${userId}/`;
}

export function getProfileKey(userId: string): string {
  return `${getUserKeyPrefix(userId)}profile`;
}

export function getWorkoutKeyPrefix(userId: string): string {
  return `${getUserKeyPrefix(userId)}workouts/`;
}
