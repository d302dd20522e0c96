import { ALL_TOOLS } from '@/tools/registry';
import { countAllEditions } from './toolCatalogue';

const selectTool = (id) => ALL_TOOLS.filter((tool) => tool.id === id);

test('the registry has over 500 country editions', () => {
  expect(countAllEditions(ALL_TOOLS)).toBeGreaterThan(500);
});

test('a national tool with bundled figures is one edition', () => {
  expect(countAllEditions(selectTool('gb-stamp-duty'))).toBe(1);
});

test.each(['loan', 'sales-tax', 'br-sac-or-price'])(
  '%s is no edition, since it calculates with no bundled figure',
  (id) => {
    expect(countAllEditions(selectTool(id))).toBe(0);
  },
);
