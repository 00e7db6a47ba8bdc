import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Card } from './Card';
import { Divider } from './Divider';
import { useStyles } from './RowGroup.styles';
import { SectionHeader } from './SectionHeader';

interface RowGroupProps {
  title?: string;
  action?: ButtonAction;
  footer?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card with a divider between its direct children. */
export function RowGroup({ title, action, footer, style, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={style}>
      {!!title && <SectionHeader action={action} title={title} />}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {!!footer && (
        <AppText color="muted" style={styles.footer} variant="caption">
          {footer}
        </AppText>
      )}
    </View>
  );
}
