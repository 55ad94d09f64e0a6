import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Post} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {collapseBlankLines, formatPostAge} from '../../domain/post';
import {spacing} from '../../theme/tokens';
import {LikeButton} from './LikeButton';
import {Photo} from './Photo';

interface Props {
  post: Post;
  isOwn: boolean;
  isReadOnly: boolean;
  nowMs: number;
  onOpenOptions: (post: Post) => void;
}

export const PostCard = memo(function PostCardContent({
  post,
  isOwn,
  isReadOnly,
  nowMs,
  onOpenOptions,
}: Props): ReactElement {
  const navigation = useNavigation();
  const {authorName, imageUrl} = post;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Avatar
          name={authorName}
          imageUrl={post.authorAvatarUrl}
          isOwn={isOwn}
        />
        <View accessible style={styles.author}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {authorName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatPostAge(post.createdAt, nowMs)}
          </AppText>
        </View>
        <IconButton
          icon="dots-horizontal"
          label={
            isOwn ? 'Options for your post' : `Options for ${authorName}’s post`
          }
          color="textSecondary"
          disabled={isReadOnly}
          onPress={() => onOpenOptions(post)}
          style={styles.options}
        />
      </View>
      {post.reported && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          message="Only you can see this post while we review it."
        />
      )}
      <AppText selectable>{collapseBlankLines(post.text)}</AppText>
      {imageUrl ? (
        <Touchable
          aria-label={`Open ${authorName}’s photo`}
          onPress={() =>
            navigation.navigate('PostPhoto', {imageUrl, authorName})
          }>
          <Photo uri={imageUrl} />
        </Touchable>
      ) : null}
      <LikeButton post={post} isDisabled={isReadOnly || post.reported} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingBottom: spacing.xs},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  author: {flex: 1},
  options: {marginRight: -spacing.sm},
});
