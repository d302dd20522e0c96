export { UpgradeRoute as default } from '@/features/upgrade/UpgradeScreen';
