export { QuickToolsScreen as default } from '@/components/QuickTools/QuickToolsScreen';
