export { ComparisonScreen as default } from '@/components/Comparison/ComparisonScreen';
