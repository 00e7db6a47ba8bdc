import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { maxFontScale } from '@/design/typography';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { IconButton } from './IconButton';
import { useStyles } from './ScreenHeader.styles';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  backIcon?: 'back' | 'close';
  /** A picture before the title. */
  leading?: ReactNode;
  onTitlePress?: () => void;
  actions?: ReactNode;
  /** The text button of a form. Its `label` defaults to "Save". */
  submit?: Omit<ButtonAction, 'label'> & { label?: string };
  hasDivider?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  backIcon = 'back',
  leading,
  onTitlePress,
  actions,
  submit,
  hasDivider = false,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const titleAreaStyle = [styles.titleArea, !onBack && styles.titleAreaWithoutBack];

  const titleContent = (
    <>
      {leading}
      <View style={styles.titles}>
        <AppText
          maxFontSizeMultiplier={maxFontScale.compact}
          numberOfLines={1}
          role="heading"
          variant="title"
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            color="muted"
            maxFontSizeMultiplier={maxFontScale.compact}
            numberOfLines={1}
            variant="caption"
          >
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <View style={[styles.header, hasDivider && styles.divided]}>
      {onBack && (
        <IconButton
          icon={backIcon === 'back' ? ChevronLeft : X}
          label={t(backIcon)}
          onPress={onBack}
        />
      )}
      {onTitlePress ? (
        <AppPressable
          label={subtitle ? `${title}, ${subtitle}` : title}
          onPress={() => onTitlePress()}
          style={titleAreaStyle}
        >
          {titleContent}
        </AppPressable>
      ) : (
        <View style={titleAreaStyle}>{titleContent}</View>
      )}
      {actions}
      {submit && (
        <Button
          {...submit}
          label={submit.label ?? t('save')}
          size="md"
          style={styles.submitButton}
          variant="text"
        />
      )}
    </View>
  );
}
