import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { AppText } from '../Common/AppText';
import { IconButton } from '../Common/IconButton';

type MonthHeaderProps = {
  /** The first instant of the displayed month. */
  month: Date;
  minMonth: Date;
  onChange: (month: Date) => void;
};

const MONTHS_PER_YEAR = 12;

export function MonthHeader({ month, minMonth, onChange }: MonthHeaderProps) {
  const { t } = useTranslation();
  const title = format(month, t('trips.calendar.monthPattern'));
  useAnnouncement(title);
  const isMinMonth = month <= minMonth;
  const shiftMonth = (monthCount: number) =>
    onChange(max([addMonths(month, monthCount), minMonth]));

  return (
    <View style={styles.header}>
      <IconButton
        icon="play-back-outline"
        variant="plain"
        label={t('trips.calendar.previousYear')}
        disabled={isMinMonth}
        onPress={() => shiftMonth(-MONTHS_PER_YEAR)}
      />
      <IconButton
        icon="chevron-back"
        label={t('trips.calendar.previousMonth')}
        disabled={isMinMonth}
        onPress={() => shiftMonth(-1)}
      />
      <AppText
        role="heading"
        aria-level={2}
        variant="row"
        color="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t('trips.calendar.nextMonth')}
        onPress={() => shiftMonth(1)}
      />
      <IconButton
        icon="play-forward-outline"
        variant="plain"
        label={t('trips.calendar.nextYear')}
        onPress={() => shiftMonth(MONTHS_PER_YEAR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.sm },
  title: { flex: 1 },
});
