/** Every key that holds a user's data starts with this prefix. */
export function getUserKeyPrefix(userId: string): string {
  return `user/${userId}/`;
}
