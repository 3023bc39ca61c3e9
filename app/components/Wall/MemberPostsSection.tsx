import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/layout';
import { usePagedQuery } from '../../hooks/api/usePagedQuery';
import { QueryFallback } from '../Common/QueryFallback';
import { SectionHeading } from '../Common/SectionHeading';
import { SkeletonCards } from '../Common/SkeletonCards';
import { PostCard } from './PostCard';
import { PostSheetProvider } from './PostSheetProvider';

type MemberPostsSectionProps = { memberId: string };

const PREVIEW_POST_COUNT = 3;

/** A member's latest posts, for their profile. Renders nothing for a member without posts. */
export function MemberPostsSection({ memberId }: MemberPostsSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, items: posts } = usePagedQuery(
    'listMemberPosts',
    { memberId },
    { refetchOnMount: 'always' },
  );
  if (posts.length === 0 && !query.error) return null;

  return (
    <View style={styles.section}>
      <SectionHeading
        icon="newspaper-outline"
        title={t('wall.memberPosts.title')}
        action={{
          label: t('wall.memberPosts.seeAll'),
          onPress: () => navigation.navigate('MemberPosts', { memberId }),
        }}
      />
      {posts.length === 0 && <QueryFallback query={query} skeleton={<SkeletonCards count={1} />} />}
      <PostSheetProvider>
        {posts.slice(0, PREVIEW_POST_COUNT).map((post) => (
          <PostCard key={post.id} post={post} />
        ))}
      </PostSheetProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
