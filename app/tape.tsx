export { TapeScreen as default } from '@/features/tape/TapeScreen';
