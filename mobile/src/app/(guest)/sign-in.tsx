export { SignInScreen as default } from '@/components/auth/auth-screens';
