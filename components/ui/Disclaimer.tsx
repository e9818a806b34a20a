import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStyles } from './Screen.styles';
import { Text } from './Text';

export function Disclaimer(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="center"
      testID="disclaimer"
      style={useStyles().disclaimer}
    >
      {t('common.disclaimer')}
    </Text>
  );
}
