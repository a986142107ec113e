export { DeleteAccount as DeleteAccountScreen } from '@/features/account/components/DeleteAccount';
