export { FormulaRoute as default } from '@/features/formulas/routes';
