import { type Href, Redirect, router, useFocusEffect, useLocalSearchParams, usePathname } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { StorageFailedScreen } from '@/components/Recovery/StorageFailedScreen';
import { useDataStore } from '@/shared/stores/useDataStore';

function ToFirstRun({ onLeave }: { onLeave: (from: Href) => void }): ReactNode {
  const [from] = useState<Href>({ pathname: usePathname(), params: useLocalSearchParams() });
  useFocusEffect(
    useCallback(() => {
      onLeave(from);
      if (router.canDismiss()) router.dismissAll();
      router.replace('/welcome');
    }, [from, onLeave]),
  );
  return null;
}

/** A link that arrives before First run is opened after it. */
let destination: Href = '/';
const resumeThere = (link: Href): void => void (destination = link);
const resumeAtHome = (): void => resumeThere('/');

/** Around every screen: unreadable data comes before all, then First run, which shows only until done. */
export function Gate({ routeName, children }: { routeName: string; children: ReactNode }): ReactNode {
  const onboarded = useDataStore((state) => state.data.settings.onboarded);
  const [wasOnboarded] = useState(onboarded);
  const failed = useDataStore((state) => state.status === 'failed');
  if (failed) return <StorageFailedScreen />;
  if (routeName === 'welcome') return onboarded ? <Redirect href={destination} /> : children;
  return onboarded ? children : <ToFirstRun onLeave={wasOnboarded ? resumeAtHome : resumeThere} />;
}
