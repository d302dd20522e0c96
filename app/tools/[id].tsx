export { ToolRoute as default } from '@/features/tool-screen/ToolRoute';
