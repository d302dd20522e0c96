export { FormulaEditorRoute as default } from '@/features/formulas/routes';
