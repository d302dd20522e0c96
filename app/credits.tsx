export { CreditsScreen as default } from '@/features/about/CreditsScreen';
