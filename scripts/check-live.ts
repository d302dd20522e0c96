/** Run before a release, with a network. docs/release.md explains the output. */
import { PUBLISHER } from '@/constants/publisher';
import { toCalendarDate } from '@/lib/dates/calendar';
import { createLookupServices } from '@/services/lookups';
import { checkLinks, checkLookups, checkPublisher, type CheckResult } from './live/checks';
import { listAppLinks } from './live/links';

function printResults(results: CheckResult[]): void {
  for (const { status, name, detail } of results) console.log(`${status}\t${name}\t${detail}`);
  if (results.some(({ status }) => status === 'failed')) process.exitCode = 1;
}

async function checkLive(): Promise<void> {
  printResults(checkPublisher(PUBLISHER));
  printResults(await checkLookups(createLookupServices(() => new Date())));
  const linkResults = await checkLinks(listAppLinks(toCalendarDate(new Date())));
  const problems = linkResults.filter(({ status }) => status !== 'passed');
  printResults(problems);
  console.log(`${linkResults.length - problems.length} of ${linkResults.length} links passed.`);
}

void checkLive();
