import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CityLabel } from '../../../domain/cities/types';
import { spacing } from '../../constants/theme';
import { useNearestCity } from '../../hooks/cities/useNearestCity';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Notice } from '../Common/Notice';
import { CityRow } from './CityRow';

type NearestCitySectionProps = { onSelect: (city: CityLabel) => void };

export function NearestCitySection({ onSelect }: NearestCitySectionProps) {
  const { t } = useTranslation();
  const { data: city, mutate: locateCity, isPending, isError } = useNearestCity();

  if (city) {
    return (
      <View>
        <AppText variant="label" color="hint">
          {t('cities.nearest')}
        </AppText>
        <CityRow city={city} onSelect={onSelect} />
      </View>
    );
  }
  return (
    <View style={styles.section}>
      <Button
        variant="washed"
        icon="navigate-outline"
        label={t('cities.useLocation')}
        isBusy={isPending}
        onPress={() => locateCity()}
      />
      {city === null && <Notice tone="warning" message={t('cities.locationDenied')} />}
      {isError && <Notice tone="warning" message={t('cities.locationFailed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
