export { DeleteUserScreen as default } from '@/components/settings/delete-user-screen';
