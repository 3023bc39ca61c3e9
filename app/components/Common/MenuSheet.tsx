import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export type MenuAction = {
  label: string;
  icon: IconName;
  /** Called after the menu is dismissed, so it can open another sheet or a system picker. */
  onPress: () => void;
  description?: string;
  tone?: Tone;
  disabledReason?: string;
};

type MenuSheetProps = Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> & {
  actions: readonly MenuAction[];
};

export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps) {
  const selectedActionRef = useRef<MenuAction>(null);

  function selectAction(action: MenuAction) {
    selectedActionRef.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction() {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onDismissed={runSelectedAction}>
      <View>
        {actions.map((action) => (
          <Row
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.tone ?? 'neutral'}
            hasChevron={false}
            disabledReason={action.disabledReason}
            onPress={() => selectAction(action)}
            style={styles.action}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { paddingVertical: spacing.sm },
});
