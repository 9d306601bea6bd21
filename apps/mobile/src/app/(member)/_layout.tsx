import { signedIn } from '@/shell/signed-in';

export const unstable_settings = { anchor: '(tabs)' };

export default signedIn('MemberStack');
