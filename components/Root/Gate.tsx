import { type Href, Redirect, router, useFocusEffect, usePathname } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { StorageFailedScreen } from '@/components/Recovery/StorageFailedScreen';
import { useDataStore } from '@/shared/stores/useDataStore';

interface Route {
  name: string;
  params?: object;
}

function ToFirstRun({ route, onLeave }: { route: Route; onLeave: (from: Href) => void }): ReactNode {
  const [from] = useState<Href>({ pathname: usePathname(), params: { ...route.params } });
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
export function Gate({ route, children }: { route: Route; children: ReactNode }): ReactNode {
  const onboarded = useDataStore((state) => state.data.settings.onboarded);
  const [wasOnboarded] = useState(onboarded);
  const failed = useDataStore((state) => state.status === 'failed');
  if (failed) return <StorageFailedScreen />;
  if (route.name === 'welcome') return onboarded ? <Redirect href={destination} /> : children;
  return onboarded ? (
    children
  ) : (
    <ToFirstRun route={route} onLeave={wasOnboarded ? resumeAtHome : resumeThere} />
  );
}
