export { ProfileScreen as default } from '@/components/Countries/ProfileScreen';
