export { EconomyScreen as default } from '@/components/Economy/EconomyScreen';
