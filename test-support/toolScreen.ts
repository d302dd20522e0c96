import { screen } from 'expo-router/testing-library';
import { launchApp } from './app';
import { createToolInputs } from './records';

export const getHeadline = () => screen.getByTestId('headline');
export const getField = (label) => screen.getAllByLabelText(label)[0];

export function openTool(toolId, fields = {}, settings = {}) {
  const records = { settings, toolInputs: createToolInputs(toolId, fields) };
  return launchApp({ url: `/tools/${toolId}`, records });
}
