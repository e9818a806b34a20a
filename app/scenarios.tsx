export { ScenariosScreen as default } from '@/components/Scenarios/ScenariosScreen';
