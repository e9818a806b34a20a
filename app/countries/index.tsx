export { CountriesScreen as default } from '@/components/Countries/CountriesScreen';
