import type { IconName } from '@/constants/icons';
import { ALL_TOOLS, listTools } from '@/tools/registry';

/** Its text is `upgrade.feature.<id>`. */
export interface ProFeature {
  id: string;
  icon: IconName;
}

const THEMES_FEATURE: ProFeature = { id: 'themes', icon: 'color-palette-outline' };

export const ALL_PRO_FEATURES: readonly ProFeature[] = [
  ...ALL_TOOLS.filter((tool) => tool.isSubscriberOnly),
  THEMES_FEATURE,
];

/** What Pro adds in `region`, so that nobody pays for a tool that they cannot open. */
export function listProFeatures(region: string): ProFeature[] {
  return [...listTools(region).filter((tool) => tool.isSubscriberOnly), THEMES_FEATURE];
}
