export { PresetScreen as default } from '@/components/presets/preset-screen';
