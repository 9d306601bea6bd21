export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';
export { Root as default } from '@/shell/Root';
