export { TermsScreen as default } from '@/features/upgrade/TermsScreen';
