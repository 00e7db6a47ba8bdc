import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useStyles } from './ListRow.styles';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleLineCount?: number;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** A control at the end of the row, outside the row's own press target. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** When set, the row is a checkbox. Pass a `SelectionMark` as `trailing`. */
  isChecked?: boolean;
  /** The accessible name. Defaults to `title` and `subtitle`. */
  label?: string;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleLineCount = 1,
  subtitleLineCount = 2,
  leading,
  trailing,
  action,
  hasChevron = false,
  onPress,
  onLongPress,
  isChecked,
  label,
  disabled,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const rowStyle = [styles.row, !!action && styles.rowBeforeAction];

  const content = (
    <>
      {leading}
      <View style={styles.titles}>
        <AppText numberOfLines={titleLineCount} weight="medium">
          {title}
        </AppText>
        {!!subtitle && (
          <AppText color="muted" numberOfLines={subtitleLineCount} variant="caption">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon color="muted" icon={ChevronRight} size="sm" />
        </View>
      )}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <AppPressable
          aria-checked={isChecked}
          disabled={disabled}
          feedback="highlight"
          label={label ?? (subtitle ? `${title}, ${subtitle}` : title)}
          onLongPress={onLongPress}
          onPress={() => onPress()}
          role={isChecked === undefined ? 'button' : 'checkbox'}
          style={rowStyle}
        >
          {content}
        </AppPressable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}
