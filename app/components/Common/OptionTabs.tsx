import type { ViewStyle } from 'react-native';

import { MAX_BAR_FONT_SCALE, type TextVariant } from '../../constants/theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Tab } from './Tab';

export type TabListProps<Value> = {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

type OptionTabsProps<Value> = TabListProps<Value> & {
  textVariant: TextVariant;
  tabStyle: ViewStyle;
  selectedTabStyle: ViewStyle;
};

/** The tabs of Segments and UnderlineTabs, without their container. */
export function OptionTabs<Value extends string>({
  options,
  value: selectedValue,
  onChange,
  textVariant,
  tabStyle,
  selectedTabStyle,
}: OptionTabsProps<Value>) {
  return options.map(({ value, label, count = 0 }) => {
    const isSelected = value === selectedValue;
    const color = isSelected ? 'brand' : 'hint';
    return (
      <Tab
        key={value}
        label={label}
        count={count}
        isSelected={isSelected}
        onPress={() => onChange(value)}
        style={[tabStyle, isSelected && selectedTabStyle]}
      >
        <AppText variant={textVariant} color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </AppText>
        <CountBadge count={count} color={color} />
      </Tab>
    );
  });
}
