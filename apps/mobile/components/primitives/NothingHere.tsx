import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { gap } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  action?: { label: string; onPress: () => unknown; busy?: boolean };
}

export function NothingHere({ icon, title, message, action }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={40} />
      <AppText variant="heading" role="heading" centred>
        {title}
      </AppText>
      <AppText ink="meta" centred>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: gap.wide, paddingHorizontal: gap.section },
  action: { marginTop: gap.tight, minWidth: 180 },
});
