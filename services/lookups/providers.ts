import type { Source } from '@/lib/source';
import { PROVIDERS } from '@/constants/providers';

/** Every page that credits a lookup provider or states its terms. */
export const PROVIDER_SOURCES: Source[] = Object.values(PROVIDERS);
