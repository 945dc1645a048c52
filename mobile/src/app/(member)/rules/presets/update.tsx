export { PresetUpdateScreen as default } from '@/components/presets/preset-update-screen';
