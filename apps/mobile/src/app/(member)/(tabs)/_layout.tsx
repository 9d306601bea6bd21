export { MemberTabs as default } from '@/shell/MemberTabs';
