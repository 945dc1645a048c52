import '@/global.css';
import '@/i18n';
import '@/lib/appearance';

export { RootLayout as default } from '@/components/shell/root-layout';
