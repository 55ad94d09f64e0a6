import {BlockedUsersScreen} from '../screens/community/BlockedUsersScreen';
import {NewPostScreen} from '../screens/community/NewPostScreen';
import {PostPhotoScreen} from '../screens/community/PostPhotoScreen';
import {RedemptionsScreen} from '../screens/rewards/RedemptionsScreen';
import {Stack} from './Stack';

export type CommunityParamList = {
  /** `text` prefills the post. */
  NewPost: {text: string} | undefined;
  PostPhoto: {imageUrl: string; authorName: string};
  BlockedUsers: undefined;
  Redemptions: undefined;
};

export const communityRoutes = (
  <Stack.Group>
    <Stack.Screen name="NewPost" component={NewPostScreen} />
    <Stack.Screen name="PostPhoto" component={PostPhotoScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="Redemptions" component={RedemptionsScreen} />
  </Stack.Group>
);
