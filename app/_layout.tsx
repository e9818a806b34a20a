import { preventAutoHideAsync } from 'expo-splash-screen';

export { Root as default } from '@/components/Root/Root';

void preventAutoHideAsync();
