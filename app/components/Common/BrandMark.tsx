import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { createBrandMarkSvg } from '../../../domain/brand';

type BrandMarkProps = { size?: number };

const MARK_SVG = createBrandMarkSvg();

/** Decorative: the app's name is always written next to it. */
export function BrandMark({ size = 90 }: BrandMarkProps) {
  return (
    <View aria-hidden>
      <SvgXml xml={MARK_SVG} width={size} height={size} />
    </View>
  );
}
