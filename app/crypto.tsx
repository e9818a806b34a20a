export { CryptoScreen as default } from '@/components/Crypto/CryptoScreen';
