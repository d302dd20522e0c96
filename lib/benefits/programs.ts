/** Each file is required inside a function, so that importing this module parses no data. */
import type { Source } from '@/lib/source';
import type { BenefitProgram, CommonRules } from './schema';

export interface UsState {
  /** The postal code, such as `OH`. */
  id: string;
  name: string;
}

/** The 50 states and DC, in order of name. */
export function listStates(): UsState[] {
  return require('@/data/benefits/states.json');
}

export function loadCommonRules(): CommonRules {
  return require('@/data/benefits/common.json');
}

export function loadPrograms(): BenefitProgram[] {
  return [
    require('@/data/benefits/programs/snap.json'),
    require('@/data/benefits/programs/wic.json'),
    require('@/data/benefits/programs/eitc.json'),
    require('@/data/benefits/programs/stateEitc.json'),
    require('@/data/benefits/programs/ctc.json'),
    require('@/data/benefits/programs/cdcc.json'),
    require('@/data/benefits/programs/medicaid.json'),
    require('@/data/benefits/programs/chip.json'),
    require('@/data/benefits/programs/acaPremiumCredit.json'),
    require('@/data/benefits/programs/schoolMeals.json'),
    require('@/data/benefits/programs/lifeline.json'),
    require('@/data/benefits/programs/liheap.json'),
    require('@/data/benefits/programs/ssi.json'),
    require('@/data/benefits/programs/headStart.json'),
    require('@/data/benefits/programs/tanf.json'),
  ];
}

/** Every official page behind the finder, each once. */
export function listBenefitSources(): Source[] {
  const programSources = loadPrograms().flatMap((program) => [
    { title: `${program.agency}: ${program.name}`, url: program.sourceUrl },
    ...program.sources,
    ...Object.values(program.stateSources ?? {}).map(({ title, url }) => ({
      title: `${title}: ${program.name}`,
      url,
    })),
  ]);
  return [...programSources, ...loadCommonRules().sources].filter(
    (source, index, sources) => sources.findIndex(({ url }) => url === source.url) === index,
  );
}
