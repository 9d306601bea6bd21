// Every screen that only an account can open. Routes reach them through `signedIn`.

export { SignInSettingsScreen } from '@/features/auth/SignInSettingsScreen';
export { BlockedScreen } from '@/features/blocks/BlockedScreen';
export { CircleScreen } from '@/features/circles/CircleScreen';
export { DraftsScreen } from '@/features/editor/DraftsScreen';
export { EditItemScreen } from '@/features/editor/EditItemScreen';
export { NewItemScreen } from '@/features/editor/NewItemScreen';
export { RefusedItemScreen } from '@/features/editor/RefusedItemScreen';
export { ImportScreen } from '@/features/imports/ImportScreen';
export { BoxScreen } from '@/features/items/BoxScreen';
export { ItemScreen } from '@/features/items/ItemScreen';
export { TableScreen } from '@/features/items/TableScreen';
export { OwnProfileScreen } from '@/features/members/OwnProfileScreen';
export { EditProfileScreen, SetupScreen } from '@/features/members/ProfileForm';
export { ProfileScreen } from '@/features/members/ProfileScreen';
export { DecisionsScreen } from '@/features/moderation/DecisionsScreen';
export { ModerationScreen } from '@/features/moderation/ModerationScreen';
export { SuspendedScreen } from '@/features/moderation/SuspendedScreen';
export { NotificationSettingsScreen } from '@/features/notifications/NotificationSettingsScreen';
export { SwapsScreen } from '@/features/swaps/SwapsScreen';
export { ThreadScreen } from '@/features/swaps/ThreadScreen';
export { WishesScreen } from '@/features/wishes/WishesScreen';
export { WishListingsScreen } from '@/features/wishes/WishListingsScreen';
export { MemberStack } from './MemberStack';
export { MemberTabs } from './MemberTabs';
