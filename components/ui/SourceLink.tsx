import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { size } from '@/shared/theme';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Caption, Text } from './Text';
import { toast } from './toast';
import { Touchable } from './Touchable';

/** A source that opens in the browser, with its dates under it. */
export function SourceLink({
  label,
  url,
  detail,
}: {
  label: string;
  url: string;
  detail?: string;
}): ReactNode {
  const { t } = useTranslation();
  const open = (): void => void openURL(url).catch(() => toast.error(t('common.linkFailed')));
  return (
    <Touchable role="link" label={detail ? `${label}, ${detail}` : label} onPress={open}>
      <Inline gap="md">
        <Stack gap="none" grow>
          <Text variant="label" weight="medium" color="gold">
            {label}
          </Text>
          <Caption>{detail}</Caption>
        </Stack>
        <Icon of={ExternalLink} color="gold" size={size.inlineIcon} />
      </Inline>
    </Touchable>
  );
}
