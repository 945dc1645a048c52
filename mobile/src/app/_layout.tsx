import '@/global.css';
import '@/i18n';

export { RootLayout as default } from '@/components/shell/root-layout';
