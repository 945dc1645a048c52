export { CrashScreen as ErrorBoundary } from '@/components/shell/fallbacks';
export { MemberLayout as default } from '@/components/shell/member-layout';
