import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, useLabelRoom } from '@/shared/theme';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { useStyles } from './Screen.styles';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** Shown in place of the title. */
  middle?: ReactNode;
  /** In place of the back button; null for nothing. */
  leading?: ReactNode;
  /** Up to two icon buttons, and a chip. */
  actions?: ReactNode;
}

/** A screen opened by a link has nothing behind it, so Back leads to Home. */
function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Header({ title, middle, leading, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Inline justify="flex-end" wrap style={styles.header}>
      {leading === undefined ? (
        <IconButton icon={ArrowLeft} label={t('common.back')} testID="back" onPress={goBack} />
      ) : (
        leading
      )}
      <View style={[styles.title, useLabelRoom(title, 'title', space.xs)]}>
        {middle ?? (
          <Text variant="title" role="heading" testID="title">
            {title}
          </Text>
        )}
      </View>
      {actions ? <Inline style={styles.actions}>{actions}</Inline> : null}
    </Inline>
  );
}
