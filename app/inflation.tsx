export { InflationScreen as default } from '@/components/Inflation/InflationScreen';
