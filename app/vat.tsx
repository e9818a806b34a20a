export { VatScreen as default } from '@/components/Vat/VatScreen';
