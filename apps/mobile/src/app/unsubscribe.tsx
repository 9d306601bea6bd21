export { UnsubscribeScreen as default } from '@/features/notifications/UnsubscribeScreen';
