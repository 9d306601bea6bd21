import { receiveLink } from '@/shell/links';

export const redirectSystemPath = ({ path }: { path: string }) => receiveLink(path);
