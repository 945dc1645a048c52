export { UnknownRoute as default } from '@/components/shell/fallbacks';
