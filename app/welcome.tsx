export { WelcomeScreen as default } from '@/components/Welcome/WelcomeScreen';
