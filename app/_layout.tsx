export { AppShell as default } from '@/features/shell/AppShell';
export { RecoveryScreen as ErrorBoundary } from '@/features/shell/RecoveryScreen';
