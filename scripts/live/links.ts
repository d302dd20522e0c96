import { PUBLISHER } from '@/constants/publisher';
import { loadLicences } from '@/features/about/licences';
import { listSourceGroups } from '@/features/sources/sourceGroups';

/** The links of All sources and Credits, and the publisher's own pages. `today` is YYYY-MM-DD. */
export function listAppLinks(today: string): string[] {
  const sources = listSourceGroups().flatMap((group) => group.loadEntries(today));
  const licences = Object.values(loadLicences()).flat();
  const publisherUrls = [PUBLISHER.termsUrl, PUBLISHER.privacyUrl].filter((url) => url !== null);
  return [...[...sources, ...licences].map(({ url }) => url), ...publisherUrls];
}
