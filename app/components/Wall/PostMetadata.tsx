import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostView } from '../../../domain/contract/wall';
import { sizes, spacing } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { updateFeedSelection } from '../../stores/feedStore';
import { AppText } from '../Common/AppText';
import { PressableScale } from '../Common/PressableScale';
import { ContentAge } from './ContentAge';

type PostMetadataProps = { post: PostView };

const CITY_TARGET_PADDING = (sizes.touchTarget - typography.caption.lineHeight) / 2;

/** The post's city, which filters the feed, and its age. */
export function PostMetadata({ post }: PostMetadataProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { city } = post;

  function showCityFeed() {
    updateFeedSelection({ category: null, city });
    navigation.navigate('Tabs', { screen: 'Wall' }, { pop: true });
  }

  return (
    <View style={styles.line}>
      {city && (
        <>
          <PressableScale
            aria-label={t('wall.post.showCity', { city: city.name })}
            onPress={showCityFeed}
            style={styles.city}
          >
            <AppText variant="caption" color="brand" numberOfLines={1}>
              {city.name}
            </AppText>
          </PressableScale>
          <AppText aria-hidden variant="caption" color="hint">
            ·
          </AppText>
        </>
      )}
      <View style={styles.age}>
        <ContentAge content={post} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', columnGap: spacing.xs },
  age: { maxWidth: '70%' },
  city: { flexShrink: 1, padding: CITY_TARGET_PADDING, margin: -CITY_TARGET_PADDING },
});
