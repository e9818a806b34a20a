export { LeasingScreen as default } from '@/components/Leasing/LeasingScreen';
