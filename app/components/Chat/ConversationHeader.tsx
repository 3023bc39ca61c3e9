import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OverlapSummary } from '../../../domain/contract/discover';
import type { MemberSummary } from '../../../domain/contract/views';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { describeOverlap } from '../../utils/describeOverlap';
import { AppText } from '../Common/AppText';
import { PressableScale } from '../Common/PressableScale';
import { MemberAvatar } from '../Members/MemberAvatar';
import { MemberName } from '../Members/MemberName';

type ConversationHeaderProps = {
  /** Null for a deleted account. */
  member: MemberSummary | null;
  overlap: OverlapSummary | null;
};

export function ConversationHeader({ member, overlap }: ConversationHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = (
    <>
      <MemberAvatar member={member} size={sizes.avatar.bar} />
      <View style={styles.text}>
        <MemberName member={member} />
        {overlap && (
          <AppText
            variant="caption"
            color="hint"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {describeOverlap(overlap)}
          </AppText>
        )}
      </View>
    </>
  );

  if (!member) return <View style={styles.header}>{content}</View>;
  return (
    <PressableScale
      accessibilityHint={t('common.openProfileHint')}
      onPress={() => navigation.navigate('Profile', { memberId: member.id })}
      style={styles.header}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
});
