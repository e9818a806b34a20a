export { ConverterScreen as default } from '@/components/Converter/ConverterScreen';
