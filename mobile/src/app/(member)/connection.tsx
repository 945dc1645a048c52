export { ConnectionScreen as default } from '@/components/connect/connection-screen';
