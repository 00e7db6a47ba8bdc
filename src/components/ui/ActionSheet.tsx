import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './ActionSheet.styles';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'onClosed' | 'title' | 'header'
> {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const styles = useStyles();

  function handlePress(action: SheetAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps} isPadded={false}>
      {actions.map((action) => (
        <AppPressable
          accessibilityHint={action.description}
          disabled={action.disabled}
          feedback="highlight"
          key={action.label}
          label={action.label}
          onPress={() => handlePress(action)}
          style={styles.row}
        >
          <Icon color={action.isDestructive ? 'danger' : 'secondary'} icon={action.icon} />
          <View style={styles.labels}>
            <AppText color={action.isDestructive ? 'danger' : 'primary'}>{action.label}</AppText>
            {!!action.description && (
              <AppText color="muted" variant="caption">
                {action.description}
              </AppText>
            )}
          </View>
        </AppPressable>
      ))}
    </Sheet>
  );
}
