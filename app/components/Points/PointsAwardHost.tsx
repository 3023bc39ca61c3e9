import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { dequeueAward, useAwardStore } from '../../stores/awardStore';
import { PointsCapsule } from '../Common/PointsCapsule';

/** Shows queued awards one at a time, above whichever screen is open. */
export function PointsAwardHost() {
  const { t } = useTranslation();
  const award = useAwardStore((state) => state.queue[0]);
  if (!award) return null;

  return (
    // The keyboard stays open after a comment is sent, and would cover the capsule.
    <KeyboardStickyView style={[StyleSheet.absoluteFill, styles.overlay]}>
      <PointsCapsule
        key={award.sourceId}
        amount={award.amount}
        reason={t(`points.capsule.${award.reason}`)}
        onFinished={dequeueAward}
      />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
