import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { useStyles } from './Skeleton.styles';

/** The outline of a result card. */
export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card testID="skeleton">
      <Stack accessible role="progressbar" aria-label={t('feed.loading')} gap="lg">
        <View style={[styles.bar, styles.label]} />
        <View style={[styles.bar, styles.figure]} />
        <View style={[styles.bar, styles.details]} />
      </Stack>
    </Card>
  );
}
