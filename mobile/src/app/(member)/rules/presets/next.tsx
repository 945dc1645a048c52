export { NextPhaseScreen as default } from '@/components/presets/next-phase-screen';
