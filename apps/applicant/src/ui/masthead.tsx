import { wording } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useLanguage } from '../locales/use-language';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { createStyles, sizes, spacing } from './theme';

const MIN_WIDTH_FOR_MARK_AND_BACK = 375;

export interface MastheadAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface MastheadProps {
  onBack?: () => void;
  action?: MastheadAction;
}

export function Masthead({ onBack, action }: MastheadProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLanguage();
  const showsMark = useWindowDimensions().width >= MIN_WIDTH_FOR_MARK_AND_BACK || !onBack;
  const styles = useStyles();
  return (
    <View>
      <Row gap="xs" spreads style={styles.bar}>
        {onBack && (
          <View style={styles.leading}>
            <ActionButton label={t('back')} icon="back" onPress={onBack} />
          </View>
        )}
        <Row gap="xs" style={styles.brand}>
          {showsMark && <Icon name="ballot" color="accent" />}
          <Text variant="masthead">{wording[locale].productName}</Text>
        </Row>
        <View style={styles.trailing}>{action && <ActionButton {...action} />}</View>
      </Row>
      <View style={styles.doubleRule} />
    </View>
  );
}

function ActionButton({ label, icon, onPress }: MastheadAction): ReactNode {
  const styles = useStyles();
  return (
    <Tappable onPress={() => onPress()} style={styles.action}>
      {icon && <Icon name={icon} color="accent" size={20} />}
      <Text variant="mastheadAction" color="accent">
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { minHeight: sizes.control },
  leading: { marginLeft: -spacing.xs },
  brand: { flexShrink: 1 },
  trailing: { minWidth: sizes.target },
  action: { gap: spacing.xs, justifyContent: 'flex-end' },
  doubleRule: { height: 6, borderTopWidth: 3, borderBottomWidth: 1, borderColor: colors.text },
}));
