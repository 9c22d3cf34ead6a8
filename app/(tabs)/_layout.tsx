export { TabsFrame as default } from '@/components/shell/TabsFrame';
