export { PensionScreen as default } from '@/components/Pension/PensionScreen';
