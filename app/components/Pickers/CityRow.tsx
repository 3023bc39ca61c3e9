import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { CityLabel } from '../../../domain/cities/types';
import { Row } from '../Common/Row';

type CityRowProps = {
  city: CityLabel & { region?: string };
  onSelect: (city: CityLabel) => void;
};

/** Memoized so that a keystroke does not render the previous results again. */
export const CityRow = memo(function CityRow({ city, onSelect }: CityRowProps) {
  const { name, region, country } = city;

  return (
    <Row
      icon="location-outline"
      tone="info"
      title={name}
      subtitle={region && region !== name ? `${region}, ${country}` : country}
      hasChevron={false}
      onPress={() => onSelect(city)}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
