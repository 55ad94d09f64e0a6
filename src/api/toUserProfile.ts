import {profileSchema, type UserProfile} from '../domain/profile';
import type {User} from './generated';

export function toUserProfile(user: User): UserProfile {
  return profileSchema.parse({...user, isGuest: false});
}
