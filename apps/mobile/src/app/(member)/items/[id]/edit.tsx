import { signedIn } from '@/shell/signed-in';

export default signedIn('EditItemScreen');
