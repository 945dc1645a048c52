export { FirmsScreen as default } from '@/components/presets/firms-screen';
