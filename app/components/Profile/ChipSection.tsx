import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Group } from '../Common/Group';
import type { IconName } from '../Common/Icon';
import { SectionHeading } from '../Common/SectionHeading';
import { sectionStyles } from './sectionStyles';

type ChipSectionProps = { icon: IconName; title: string; children: ReactNode };

/** Renders nothing without `children`. */
export function ChipSection({ icon, title, children }: ChipSectionProps) {
  if (Children.toArray(children).length === 0) return null;

  return (
    <Group role="group" aria-label={title} style={sectionStyles.section}>
      <SectionHeading icon={icon} title={title} />
      <View style={sectionStyles.chips}>{children}</View>
    </Group>
  );
}
